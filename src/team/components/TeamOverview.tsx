import type { MatchSummary, TeamSummary, TeamTotals } from "@copaviva/core/contract";
import {
  formatGroup,
  formatRound,
  formatSigned,
  getScoreTerm,
  TERMS,
} from "@copaviva/core/messages";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  FormDots,
  MatchCard,
  useChampionship,
  useChampionshipNavigation,
  useChampionshipQuery,
  usePlayers,
} from "@/championship";
import {
  AppText,
  Badge,
  Card,
  Crest,
  FigureRow,
  ListRow,
  QueryView,
  RowGroup,
  ScrollBody,
  Section,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { CalendarRows } from "@/sharing";
import { SuspensionSection } from "./SuspensionSection";

const LEADER_COUNT = 3;

function RecordSection({ totals }: { totals: TeamTotals }): ReactElement {
  const { t, language } = useI18n();
  const { modality } = useChampionship();
  const scoreFigures = {
    scored: totals.goalsFor,
    conceded: totals.goalsAgainst,
    difference: formatSigned(totals.goalDifference),
  };
  return (
    <View className="gap-2">
      <FigureRow
        figures={(["played", "won", "drawn", "lost"] as const).map((name) => ({
          label: TERMS[name][language],
          value: totals[name],
        }))}
      />
      <FigureRow
        figures={(["scored", "conceded", "difference"] as const).map((term) => ({
          label: getScoreTerm(term, modality, language),
          value: scoreFigures[term],
        }))}
      />
      {totals.form.length > 0 && (
        <RowGroup>
          <ListRow title={t("team.recentForm")} trailing={<FormDots form={totals.form} />} />
        </RowGroup>
      )}
    </View>
  );
}

function LeaderSection({
  teamId,
  figure,
  title,
}: {
  teamId: string;
  figure: "goals" | "assists";
  title: string;
}): ReactElement | null {
  const { openPlayer } = useChampionshipNavigation();
  const leaders = usePlayers()
    .filter((player) => player.teamId === teamId && player[figure] > 0)
    .sort((left, right) => right[figure] - left[figure])
    .slice(0, LEADER_COUNT);
  if (leaders.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {leaders.map((player) => (
          <ListRow
            key={player.id}
            title={player.name}
            trailing={
              <AppText variant="header" color="action">
                {player[figure]}
              </AppText>
            }
            onPress={() => openPlayer(player.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function TeamOverview({
  team,
  nextMatch,
}: {
  team: TeamSummary;
  nextMatch: MatchSummary | undefined;
}): ReactElement {
  const { t, language } = useI18n();
  const { modality } = useChampionship();
  return (
    <ScrollBody>
      <Card className="flex-row items-center">
        <Crest subject={team} size={64} />
        <View className="flex-1 items-start gap-1">
          <AppText variant="header">{team.name}</AppText>
          <AppText color="muted">
            {team.captainName === null
              ? t("team.noCaptain")
              : t("team.captainIs", { name: team.captainName })}
          </AppText>
          {team.groupLabel !== null && <Badge label={formatGroup(team.groupLabel, language)} />}
          {team.isWithdrawn && <Badge label={t("team.withdrawn")} />}
        </View>
      </Card>
      <QueryView query={useChampionshipQuery("getStats")}>
        {({ teams }) =>
          teams
            .filter(({ teamId }) => teamId === team.id)
            .map((totals) => <RecordSection key={totals.teamId} totals={totals} />)
        }
      </QueryView>
      {nextMatch && (
        <Section title={t("home.nextMatch")}>
          <MatchCard match={nextMatch} caption={formatRound(nextMatch, language)} />
        </Section>
      )}
      <SuspensionSection teamIds={[team.id]} />
      <LeaderSection
        teamId={team.id}
        figure="goals"
        title={getScoreTerm("topScorers", modality, language)}
      />
      <LeaderSection teamId={team.id} figure="assists" title={t("stats.assists")} />
      <CalendarRows teamId={team.id} />
    </ScrollBody>
  );
}
