import { formatGroup, formatRound } from "@copaviva/core/messages";
import { listTeamIds } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import { useChampionship, useChampionshipNavigation } from "@/championship";
import {
  IconButton,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Sheet,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { MatchSheetRow } from "@/sharing";
import { SuspensionSection } from "@/team";
import { findDisplayedReport, useMatch, type LoadedMatch } from "../hooks";
import { MatchScheduleForm } from "./MatchScheduleForm";
import { ReportHistory } from "./ReportHistory";
import { ResultActions } from "./ResultActions";
import { Scoreboard } from "./Scoreboard";
import { Timeline } from "./Timeline";
import { VersionComparison } from "./VersionComparison";

function MatchTools({ match }: { match: LoadedMatch }): ReactElement {
  const { t } = useI18n();
  const { viewer } = useChampionship();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <RowGroup>
      {viewer.canManage && (
        <ListRow
          needsConnection
          icon="calendar-outline"
          title={t("match.editSchedule")}
          onPress={() => setIsEditing(true)}
        />
      )}
      <MatchSheetRow match={match} />
      <Sheet isOpen={isEditing} title={t("match.editSchedule")} onClose={() => setIsEditing(false)}>
        <MatchScheduleForm match={match} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </RowGroup>
  );
}

export function MatchScreen({ matchId }: { matchId: string }): ReactElement {
  const { t, language } = useI18n();
  const { openArtwork } = useChampionshipNavigation();
  const { match, query } = useMatch(matchId);
  if (!match)
    return (
      <Screen title={t("match.title")}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );

  const title = [
    formatRound(match, language),
    match.groupLabel && formatGroup(match.groupLabel, language),
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <Screen
      title={title}
      action={
        <IconButton
          variant="translucent"
          icon="image-outline"
          label={t("artwork.create")}
          onPress={() => openArtwork({ template: "match", matchId })}
        />
      }
    >
      <ScrollBody>
        <Scoreboard match={match} />
        {match.hasHistory && <ResultActions key={match.revision} match={match} />}
        {match.status === "disputed" && <VersionComparison match={match} />}
        <Timeline events={findDisplayedReport(match)?.events ?? []} />
        {match.status !== "validated" && (
          <SuspensionSection teamIds={listTeamIds(match)} matchId={matchId} />
        )}
        {match.hasHistory ? (
          <ReportHistory reports={match.reports} />
        ) : (
          <QueryView query={query}>{() => null}</QueryView>
        )}
        <MatchTools match={match} />
      </ScrollBody>
    </Screen>
  );
}
