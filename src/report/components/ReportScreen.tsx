import { listTeamIds, type ReportKind } from "@copaviva/core/model";
import { restoreResultSnapshot } from "@copaviva/core/results";
import type { ReactElement } from "react";
import {
  getMatchHref,
  useChampionship,
  useChampionshipQuery,
  type ReportMode,
} from "@/championship";
import { EmptyMessage, QueryView, Screen, Spinner } from "@/components/ui";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { useMatch, useReportDraft, type LoadedMatch } from "@/match";
import { ReportForm } from "./ReportForm";

const KINDS_BY_MODE: Record<ReportMode, ReportKind[]> = {
  result: ["dispute", "report"],
  confirm: ["confirm"],
  ruling: ["ruling"],
};

function ReportLoader({ match, mode }: { match: LoadedMatch; mode: ReportMode }): ReactElement {
  const { t } = useI18n();
  const { viewer } = useChampionship();
  const storedDraft = useReportDraft(match, mode);
  const playersQuery = useChampionshipQuery("listPlayers");
  const side = mode === "ruling" && viewer.canManage ? "arbiter" : match.ownSide;
  const flow = restoreResultSnapshot(match.status, match.reports);
  const kind = KINDS_BY_MODE[mode].find((type) => side !== null && flow.can({ type, side }));

  if (storedDraft.value === undefined || !playersQuery.isFetched)
    return (
      <Screen title={t("match.title")}>
        <Spinner />
      </Screen>
    );
  if (kind && listTeamIds(match).length === 2)
    return <ReportForm match={match} mode={mode} kind={kind} storedDraft={storedDraft} />;
  return (
    <Screen title={t("match.title")}>
      <EmptyMessage
        icon="lock-closed-outline"
        title={t("report.closedTitle")}
        message={t("report.closedMessage")}
        action={{
          label: t("report.openMatch"),
          onPress: () => goBack(getMatchHref(match.championshipId, match.id)),
        }}
      />
    </Screen>
  );
}

export function ReportScreen({ matchId, mode }: { matchId: string; mode?: string }): ReactElement {
  const { t } = useI18n();
  const { match, query } = useMatch(matchId);
  if (!match?.hasHistory)
    return (
      <Screen title={t("match.title")}>
        <QueryView query={query}>{() => <Spinner />}</QueryView>
      </Screen>
    );
  return (
    <ReportLoader
      key={listTeamIds(match).join()}
      match={match}
      mode={mode === "confirm" || mode === "ruling" ? mode : "result"}
    />
  );
}
