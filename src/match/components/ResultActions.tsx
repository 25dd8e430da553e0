import { listTeamIds, MODALITY_RULES, pickScore, type ReportKind } from "@copaviva/core/model";
import { restoreResultSnapshot, resultMachine } from "@copaviva/core/results";
import { useMachine } from "@xstate/react";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useApiAction } from "@/api";
import { useChampionship, useChampionshipNavigation } from "@/championship";
import { Button, Notice } from "@/components/ui";
import { useI18n } from "@/i18n";
import { createId } from "@/lib/createId";
import { findLatestReport, useReportDraft, useResultFormatter, type LoadedMatch } from "../hooks";

/** Confirms the opponent's report as it stands, in one tap. */
export function ConfirmButton({
  match,
  onConfirmed,
}: {
  match: LoadedMatch;
  onConfirmed: () => void;
}): ReactElement | null {
  const { t } = useI18n();
  const formatResult = useResultFormatter();
  const [id] = useState(createId);
  const confirmation = useApiAction("submitReport", onConfirmed);
  const report = findLatestReport(match);
  if (!report) return null;
  return (
    <Button
      needsConnection
      icon="checkmark"
      label={t("match.confirm", { score: formatResult(report) })}
      isLoading={confirmation.isPending}
      onPress={() =>
        confirmation.submit({
          matchId: match.id,
          id,
          revision: match.revision,
          kind: "confirm",
          ...pickScore(report),
        })
      }
    />
  );
}

const RULING_LABELS = {
  scheduled: "match.enterResult",
  reported: "match.arbitrate",
  disputed: "match.arbitrate",
  validated: "match.correctResult",
} as const;

/** Must be keyed by the match's revision: the machine reads its snapshot only when it starts. */
export function ResultActions({ match }: { match: LoadedMatch }): ReactElement | null {
  const { t } = useI18n();
  const { viewer, status, modality } = useChampionship();
  const { openReport } = useChampionshipNavigation();
  const [flow] = useMachine(resultMachine, {
    snapshot: restoreResultSnapshot(match.status, match.reports),
  });
  const draft = useReportDraft(match, "result");
  const { ownSide } = match;
  const canSend = (type: ReportKind): boolean =>
    ownSide !== null && flow.can({ type, side: ownSide });
  const openResultForm = (): void => openReport(match.id, "result");

  if (
    listTeamIds(match).length < 2 ||
    !(viewer.canManage || canSend("report") || canSend("confirm"))
  )
    return null;
  if (status === "draft") return <Notice message={t("match.publishFirst")} />;
  return (
    <View className="gap-2">
      {draft.value && !flow.matches("validated") && (
        <Notice icon="document-text" message={t("report.unsent")} />
      )}
      {ownSide && flow.matches("disputed") && (
        <Notice tint="neutral" message={t("match.awaitingRuling")} />
      )}
      {flow.matches("reported") && canSend("report") && (
        <Notice tint="positive" message={t("match.awaitingOpponent")} />
      )}
      {canSend("report") && (
        <Button
          variant={flow.matches("scheduled") ? "primary" : "secondary"}
          label={t(flow.matches("scheduled") ? "match.reportResult" : "match.editVersion")}
          onPress={openResultForm}
        />
      )}
      {canSend("confirm") && (
        <>
          <ConfirmButton match={match} onConfirmed={draft.discard} />
          {MODALITY_RULES[modality].hasScorers && (
            <Button
              variant="secondary"
              label={t("match.confirmWithScorers")}
              onPress={() => openReport(match.id, "confirm")}
            />
          )}
          <Button variant="danger" label={t("match.dispute")} onPress={openResultForm} />
        </>
      )}
      {viewer.canManage && (
        <Button
          variant={ownSide || flow.matches("validated") ? "secondary" : "primary"}
          label={t(RULING_LABELS[flow.value])}
          onPress={() => openReport(match.id, "ruling")}
        />
      )}
    </View>
  );
}
