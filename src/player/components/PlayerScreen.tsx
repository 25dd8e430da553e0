import type { PlayerCounts, PlayerView } from "@copaviva/core/contract";
import { indexById } from "@copaviva/core/lib";
import { formatRound, getScoreTerm, TERMS } from "@copaviva/core/messages";
import { MODALITY_RULES } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { View } from "react-native";
import { isNotFound, useApiQuery } from "@/api";
import {
  findTeam,
  MatchCard,
  useChampionship,
  useChampionshipNavigation,
  useChampionshipQuery,
  usePlayers,
} from "@/championship";
import {
  AppText,
  Crest,
  FigureRow,
  ListBody,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  SectionLabel,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { PlayerMenu } from "@/team";

/** The figures that the modality records, with their labels. */
function useFigureLabels(): { name: keyof PlayerCounts; label: string }[] {
  const { t, language } = useI18n();
  const { modality } = useChampionship();
  const { hasScorers, hasAssists, hasCards } = MODALITY_RULES[modality];
  const figures = [
    hasScorers && ({ name: "goals", label: getScoreTerm("unit", modality, language) } as const),
    hasAssists && ({ name: "assists", label: t("stats.assists") } as const),
    hasCards && ({ name: "yellowCards", label: TERMS.yellowCards[language] } as const),
    hasCards && ({ name: "redCards", label: TERMS.redCards[language] } as const),
  ];
  return figures.filter((figure) => figure !== false);
}

function PlayerSummary({ player }: { player: PlayerView }): ReactElement {
  const { t, language } = useI18n();
  const team = findTeam(useChampionship(), player.teamId);
  const { openTeam } = useChampionshipNavigation();
  const figures = [
    { label: TERMS.played[language], value: player.matches },
    ...useFigureLabels().map(({ name, label }) => ({ label, value: player[name] })),
  ];
  const facts = [
    player.number !== null && `${TERMS.numberShort[language]} ${player.number}`,
    player.isGoalkeeper && t("team.goalkeeper"),
    player.isLinked && t("team.linked"),
    player.isRemoved && t("team.formerPlayer"),
  ];
  return (
    <View className="gap-6">
      <RowGroup>
        <ListRow
          title={team?.name ?? ""}
          subtitle={facts.filter(Boolean).join(" · ")}
          leading={<Crest subject={team} size={48} />}
          onPress={() => openTeam(player.teamId)}
        />
      </RowGroup>
      <View className="gap-2">
        <FigureRow figures={figures.slice(0, 3)} />
        {figures.length > 3 && <FigureRow figures={figures.slice(3)} />}
      </View>
      <SectionLabel title={t("team.matches")} />
    </View>
  );
}

export function PlayerScreen({ playerId }: { playerId: string }): ReactElement {
  const { t, language } = useI18n();
  const query = useApiQuery("getPlayer", { playerId }, { scope: useChampionship().id });
  const listedPlayer = usePlayers().find(({ id }) => id === playerId);
  const matches = indexById(useChampionshipQuery("listMatches").data?.items ?? []);
  const figureLabels = useFigureLabels();
  const player = query.data ?? listedPlayer;
  if (!player || isNotFound(query.error))
    return (
      <Screen title={TERMS.player[language]}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );

  const appearances = (query.data?.appearances ?? []).flatMap((appearance) => {
    const match = matches.get(appearance.matchId);
    const contributions = figureLabels
      .filter(({ name }) => appearance[name] > 0)
      .map(({ name, label }) => `${label}: ${appearance[name]}`);
    return match
      ? [{ match, caption: [formatRound(match, language), ...contributions].join(" · ") }]
      : [];
  });
  return (
    <Screen title={player.name} action={<PlayerMenu player={player} />}>
      <ListBody
        data={appearances.reverse()}
        keyExtractor={({ match }) => match.id}
        renderItem={({ item }) => <MatchCard {...item} />}
        header={<PlayerSummary player={player} />}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => <AppText color="muted">{t("team.noAppearances")}</AppText>}
          </QueryView>
        }
      />
    </Screen>
  );
}
