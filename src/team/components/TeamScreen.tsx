import { formatRound, TERMS } from "@copaviva/core/messages";
import { findTeamSide, sortChronologically } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import {
  canManageTeam,
  findTeam,
  MatchCard,
  NoFixturesMessage,
  useChampionship,
  useChampionshipQuery,
} from "@/championship";
import { EmptyMessage, ListBody, QueryView, Screen, TabStrip } from "@/components/ui";
import { useI18n } from "@/i18n";
import { RosterList } from "./RosterList";
import { TeamMenu } from "./TeamMenu";
import { TeamOverview } from "./TeamOverview";

const TABS = ["overview", "roster", "matches"] as const;

export function TeamScreen({ teamId }: { teamId: string }): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const canManage = canManageTeam(championship.viewer, teamId);
  // Before the first result there is no record to show, and the roster is what needs work.
  const [activeTab, setActiveTab] = useState<(typeof TABS)[number]>(
    canManage && !championship.hasStarted ? "roster" : "overview",
  );
  const matchesQuery = useChampionshipQuery("listMatches");
  const team = findTeam(championship, teamId);
  if (!team)
    return (
      <Screen title={TERMS.team[language]}>
        <EmptyMessage
          icon="shirt-outline"
          title={t("common.notAvailable")}
          message={t("team.notInChampionship")}
        />
      </Screen>
    );

  const matches = sortChronologically(
    matchesQuery.data?.items.filter((match) => findTeamSide(match, teamId)) ?? [],
  );
  return (
    <Screen title={team.name} action={canManage && <TeamMenu team={team} />}>
      <TabStrip
        tabs={TABS}
        activeTab={activeTab}
        getLabel={(tab) => t(`team.${tab}`)}
        onChange={setActiveTab}
      />
      {activeTab === "overview" && (
        <TeamOverview
          team={team}
          nextMatch={matches.find((match) => match.status === "scheduled")}
        />
      )}
      {activeTab === "roster" && <RosterList teamId={teamId} />}
      {activeTab === "matches" && (
        <QueryView query={matchesQuery}>
          {() => (
            <ListBody
              data={matches}
              keyExtractor={(match) => match.id}
              renderItem={({ item }) => (
                <MatchCard match={item} caption={formatRound(item, language)} />
              )}
              ListEmptyComponent={<NoFixturesMessage icon="calendar-outline" />}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
