import type { MatchSummary } from "@copaviva/core/contract";
import {
  formatGroup,
  formatMatchSchedule,
  formatRound,
  formatScoreNote,
  TERMS,
} from "@copaviva/core/messages";
import { findCurrentRound, groupIntoRounds, listByeTeams } from "@copaviva/core/schedule";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  formatMatchName,
  MatchCard,
  NoFixturesMessage,
  ShareButtons,
  useChampionship,
  useChampionshipNavigation,
  useChampionshipQuery,
} from "@/championship";
import { Badge, Crest, ListBody, ListRow, QueryView, RowGroup } from "@/components/ui";
import { useI18n } from "@/i18n";
import { PostponeButton } from "./PostponeButton";
import { RoundPicker } from "./RoundPicker";

function RoundList({ matches }: { matches: MatchSummary[] }): ReactElement {
  const { language } = useI18n();
  const championship = useChampionship();
  const { openTeam } = useChampionshipNavigation();
  const [selectedKey, setSelectedKey] = useState<string>();
  const rounds = groupIntoRounds(matches);
  const round = rounds.find(({ key }) => key === selectedKey) ?? findCurrentRound(rounds);
  if (!round) return <NoFixturesMessage icon="calendar-outline" />;
  const byeTeams = listByeTeams(round, championship.teams);

  const getTextLines = (): string[] => [
    `*${formatRound(round, language)}*`,
    ...round.matches.flatMap((match) => [
      "",
      formatMatchName(championship, match, language),
      formatScoreNote(match, championship.modality, language) ??
        formatMatchSchedule(match, championship.timeZone, language),
    ]),
    ...byeTeams.map((team) => `\n${TERMS.bye[language]}: ${team.name}`),
  ];

  return (
    <>
      <View className="px-5 pt-3">
        <RoundPicker rounds={rounds} round={round} onChange={setSelectedKey} />
      </View>
      <ListBody
        data={round.matches}
        keyExtractor={(match) => match.id}
        renderItem={({ item }) => (
          <MatchCard
            match={item}
            caption={item.groupLabel && formatGroup(item.groupLabel, language)}
          />
        )}
        footer={
          <>
            {byeTeams.length > 0 && (
              <RowGroup>
                {byeTeams.map((team) => (
                  <ListRow
                    key={team.id}
                    title={team.name}
                    leading={<Crest subject={team} />}
                    trailing={<Badge label={TERMS.bye[language]} />}
                    onPress={() => openTeam(team.id)}
                  />
                ))}
              </RowGroup>
            )}
            {championship.viewer.canManage && <PostponeButton round={round} />}
          </>
        }
      />
      <ShareButtons
        artwork={{ template: "round", roundKey: round.key }}
        getTextLines={getTextLines}
      />
    </>
  );
}

export function ScheduleTab(): ReactElement {
  return (
    <QueryView query={useChampionshipQuery("listMatches")}>
      {({ items }) => <RoundList matches={items} />}
    </QueryView>
  );
}
