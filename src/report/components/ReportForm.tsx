import { formatScore } from "@copaviva/core/messages";
import { LIMITS, MODALITY_RULES, type ReportKind } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import type { Draft } from "@/api";
import {
  getMatchHref,
  useChampionship,
  useCorrectionMutation,
  usePlayers,
  type ReportMode,
} from "@/championship";
import {
  AppText,
  FormBody,
  FormCard,
  IconButton,
  Notice,
  requestConfirmation,
  Screen,
  SubmitButton,
  TextField,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { createId } from "@/lib/createId";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { VersionComparison, type LoadedMatch, type ReportDraft } from "@/match";
import {
  adoptVersion,
  createInitialContent,
  toSubmittedVersion,
  type DraftContent,
} from "../draftEdits";
import { useVersionProblem } from "../hooks";
import { ConflictPanel } from "./ConflictPanel";
import { OutcomeField, ScoreFields } from "./ScoreFields";
import { SummaryFields } from "./SummaryFields";

type Props = {
  match: LoadedMatch;
  mode: ReportMode;
  kind: ReportKind;
  storedDraft: Draft<ReportDraft>;
};

export function ReportForm({ match, mode, kind, storedDraft }: Props): ReactElement {
  const { t } = useI18n();
  const { modality } = useChampionship();
  const players = usePlayers();
  const [draft, setDraft] = useState(
    () =>
      storedDraft.value ?? {
        id: createId(),
        ...createInitialContent(
          match,
          mode,
          MODALITY_RULES[modality].hasGoalkeepers ? players : [],
        ),
      },
  );
  const [hasTriedSending, setHasTriedSending] = useState(false);
  const version = toSubmittedVersion(draft, match.stage);
  const problem = useVersionProblem(match, version);

  function closeForm(): void {
    storedDraft.discard();
    goBack(getMatchHref(match.championshipId, match.id));
  }

  const submission = useCorrectionMutation("submitReport", () => {
    showToast(t(kind === "ruling" || kind === "confirm" ? "report.validated" : "report.received"));
    closeForm();
  });

  function handleChange(content: DraftContent): void {
    const nextDraft = { ...content, id: createId() };
    setDraft(nextDraft);
    storedDraft.save(nextDraft);
    if (submission.error) submission.reset();
  }

  function sendDraft(): void {
    setHasTriedSending(true);
    if (problem) return;
    storedDraft.save(draft);
    submission.submit({
      matchId: match.id,
      id: draft.id,
      revision: draft.revision,
      kind,
      note: draft.note,
      ...version,
    });
  }

  function renderFooter(): ReactElement {
    // After a lost answer the new revision is this draft's own, and resending it is harmless.
    const isOutdated =
      match.revision !== draft.revision && !match.reports.some(({ id }) => id === draft.id);
    if (isOutdated && !submission.isPending) {
      return (
        <ConflictPanel
          match={match}
          canConfirm={kind === "dispute" && match.status === "reported"}
          onConfirmed={closeForm}
          onKeepDraft={() =>
            handleChange(
              mode === "confirm"
                ? createInitialContent(match, mode, [])
                : { ...draft, revision: match.revision },
            )
          }
        />
      );
    }
    const label = t(`report.${kind}Send`);
    return (
      <>
        {problem && (hasTriedSending || !problem.isDeferred) && (
          <Notice tint="negative" message={problem.message} />
        )}
        <SubmitButton
          mutation={submission}
          label={
            submission.isPending
              ? t("report.sending")
              : [label, !version.outcome && formatScore(version)].filter(Boolean).join(" · ")
          }
          onPress={sendDraft}
        />
        {storedDraft.value && !submission.isPending && (
          <AppText variant="caption" color="muted" className="text-center">
            {t("report.unsent")}
          </AppText>
        )}
      </>
    );
  }

  const sectionProps = { match, content: draft, onChange: handleChange };
  const confirmDiscard = (): void =>
    requestConfirmation({
      title: t("report.discardDraft"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      onConfirm: closeForm,
    });
  return (
    <Screen
      title={t(`report.${kind}Title`)}
      footer={renderFooter()}
      action={
        storedDraft.value && (
          <IconButton
            variant="translucent"
            icon="trash-outline"
            label={t("report.discardDraft")}
            onPress={confirmDiscard}
          />
        )
      }
    >
      <FormBody>
        {mode !== "result" && match.status !== "validated" && (
          <VersionComparison
            match={match}
            draftVersion={version}
            onPick={
              mode === "ruling"
                ? (report) => handleChange({ ...draft, ...adoptVersion(report) })
                : undefined
            }
          />
        )}
        {mode !== "confirm" && (
          <FormCard>
            {!version.outcome && <ScoreFields {...sectionProps} />}
            {mode === "ruling" && <OutcomeField {...sectionProps} />}
          </FormCard>
        )}
        {!version.outcome && (
          <SummaryFields
            {...sectionProps}
            confirmingSide={mode === "confirm" ? match.ownSide : null}
          />
        )}
        <FormCard>
          <TextField
            multiline
            label={t("report.note")}
            hint={t("report.noteHint")}
            maxLength={LIMITS.noteLength}
            value={draft.note}
            onChangeText={(note) => handleChange({ ...draft, note })}
          />
        </FormCard>
      </FormBody>
    </Screen>
  );
}
