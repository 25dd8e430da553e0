import type { Bracket } from "@copaviva/core/contract";
import { STAGE_NAMES, TERMS } from "@copaviva/core/messages";
import type { Stage } from "@copaviva/core/model";
import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import {
  findTeam,
  NoFixturesMessage,
  ShareButtons,
  useChampionship,
  useChampionshipNavigation,
  useChampionshipQuery,
} from "@/championship";
import {
  AppText,
  Button,
  ChipGroup,
  Crest,
  ListRow,
  QueryView,
  RowGroup,
  ScrollBody,
  Section,
  SectionLabel,
  TrophyMark,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { colors } from "@/theme";
import { BracketMatch } from "./BracketMatch";
import { BracketTree } from "./BracketTree";

const COLUMN_WIDTH = 204;
const CONNECTOR_WIDTH = 24;
const NODE_PITCH = 102;
/** With more columns, the first match of the last one would lie below the screen. */
const VISIBLE_ROUND_COUNT = 3;

/** Finished early rounds of a large bracket are folded away, since they double its height each. */
function findDefaultStartIndex({ rounds }: Bracket): number {
  const currentIndex = rounds.findIndex(({ nodes }) =>
    nodes.some(({ match }) => match && match.status !== "validated"),
  );
  return Math.max(
    0,
    Math.min(currentIndex < 0 ? Infinity : currentIndex, rounds.length - VISIBLE_ROUND_COUNT),
  );
}

function BracketDiagram({ bracket }: { bracket: Bracket }): ReactElement {
  const { t, language } = useI18n();
  const champion = findTeam(useChampionship(), bracket.championTeamId);
  const [startStage, setStartStage] = useState<Stage>();
  const stages = bracket.rounds.map(({ stage }) => stage);
  const startIndex =
    startStage && stages.includes(startStage)
      ? stages.indexOf(startStage)
      : findDefaultStartIndex(bracket);
  const rounds = bracket.rounds.slice(startIndex, startIndex + VISIBLE_ROUND_COUNT);
  const hasLaterRounds = startIndex + rounds.length < stages.length;
  return (
    <>
      {stages.length > 1 && (
        <ChipGroup
          isScrollable
          label={t("bracket.startFrom")}
          options={stages}
          getLabel={(stage) => STAGE_NAMES[stage][language]}
          value={rounds[0]?.stage}
          onChange={setStartStage}
        />
      )}
      <ScrollView key={startIndex} horizontal className="-mx-5" contentContainerClassName="px-5">
        <View className="gap-1">
          <View className="flex-row" style={{ gap: CONNECTOR_WIDTH }}>
            {rounds.map(({ stage }) => (
              <View key={stage} style={{ width: COLUMN_WIDTH }}>
                <SectionLabel title={STAGE_NAMES[stage][language]} />
              </View>
            ))}
          </View>
          <View className="flex-row items-center">
            <BracketTree
              rounds={rounds}
              height={(rounds[0]?.nodes.length ?? 0) * NODE_PITCH}
              columnWidth={COLUMN_WIDTH}
              connectorWidth={CONNECTOR_WIDTH}
              lineColor={colors.night[500]}
              renderNode={(node) => <BracketMatch node={node} />}
            />
            {hasLaterRounds && (
              <Button
                isCompact
                className="ml-4 self-start"
                variant="secondary"
                icon="arrow-forward"
                label={t("bracket.laterRounds")}
                onPress={() => setStartStage(rounds.at(-1)?.stage)}
              />
            )}
            {champion && !hasLaterRounds && (
              <View accessible className="w-28 items-center gap-1 pl-2">
                <TrophyMark size={36} />
                <AppText variant="label" color="action">
                  {TERMS.champion[language]}
                </AppText>
                <AppText variant="tag" className="text-center">
                  {champion.name}
                </AppText>
              </View>
            )}
          </View>
        </View>
      </ScrollView>
      {bracket.thirdPlace && (
        <Section title={STAGE_NAMES.third[language]}>
          <BracketMatch node={bracket.thirdPlace} />
        </Section>
      )}
    </>
  );
}

function UndrawnBracket(): ReactElement {
  const { teams } = useChampionship();
  const { openTeam } = useChampionshipNavigation();
  return (
    <>
      <NoFixturesMessage icon="git-network-outline" />
      {teams.length > 0 && (
        <RowGroup>
          {teams.map((team) => (
            <ListRow
              key={team.id}
              title={team.name}
              leading={<Crest subject={team} />}
              onPress={() => openTeam(team.id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function BracketTab({ header }: { header: ReactNode }): ReactElement {
  return (
    <QueryView query={useChampionshipQuery("getBracket")}>
      {(bracket) => (
        <>
          <ScrollBody>
            {header}
            {bracket.rounds.length > 0 ? <BracketDiagram bracket={bracket} /> : <UndrawnBracket />}
          </ScrollBody>
          {bracket.rounds.length > 0 && <ShareButtons artwork={{ template: "bracket" }} />}
        </>
      )}
    </QueryView>
  );
}
