import type { ReactElement } from "react";
import { Button, Notice } from "@/components/ui";
import { useI18n } from "@/i18n";
import {
  ConfirmButton,
  findLatestReport,
  formatSets,
  useResultFormatter,
  type LoadedMatch,
} from "@/match";

type Props = {
  match: LoadedMatch;
  canConfirm: boolean;
  onConfirmed: () => void;
  onKeepDraft: () => void;
};

/** Replaces the send button when the match changed after the draft was started. */
export function ConflictPanel({
  match,
  canConfirm,
  onConfirmed,
  onKeepDraft,
}: Props): ReactElement {
  const { t } = useI18n();
  const formatResult = useResultFormatter();
  const report = findLatestReport(match);
  const result = report && [formatResult(report), formatSets(report)].filter(Boolean).join(" · ");
  const change = report
    ? `${t(`match.${report.kind}Entry`, { name: report.byName })}: ${result}.`
    : "";
  return (
    <>
      <Notice icon="warning" message={`${t("report.changedMeanwhile")} ${change}`} />
      {canConfirm && <ConfirmButton key={match.revision} match={match} onConfirmed={onConfirmed} />}
      <Button
        variant={canConfirm ? "danger" : "secondary"}
        label={t(canConfirm ? "report.disputeWithMine" : "report.keepMine")}
        onPress={onKeepDraft}
      />
    </>
  );
}
