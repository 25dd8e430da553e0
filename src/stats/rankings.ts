import type { RankedPlayer, RankedTeam, StatsView } from "@copaviva/core/contract";
import { getScoreTerm } from "@copaviva/core/messages";
import { MODALITY_RULES, type Modality } from "@copaviva/core/model";
import type { Translator } from "@/i18n";

export type RankingEntry = Pick<RankedPlayer, "rank" | "teamId"> &
  Partial<Pick<RankedPlayer, "playerId" | "name">> & { figure: string | number; detail?: string };

type Ranking = { key: string; title: string; listEntries: () => RankingEntry[] };

/** The rankings that the modality has. Entries are built only for the one on screen. */
export function listRankings(
  stats: StatsView,
  modality: Modality,
  { t, language }: Translator,
): Ranking[] {
  const { hasScorers, hasAssists, hasCards, hasGoalkeepers } = MODALITY_RULES[modality];
  const formatAverage = new Intl.NumberFormat(language, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }).format;
  const toTeamEntry = (row: RankedTeam): RankingEntry => ({
    ...row,
    figure: row.total,
    detail: t("stats.perMatch", { average: formatAverage(row.average) }),
  });
  const rankings: (Ranking | false)[] = [
    hasScorers && {
      key: "scorers",
      title: getScoreTerm("topScorers", modality, language),
      listEntries: () => stats.topScorers.map((row) => ({ ...row, figure: row.goals })),
    },
    hasAssists && {
      key: "assists",
      title: t("stats.assists"),
      listEntries: () => stats.assists.map((row) => ({ ...row, figure: row.assists })),
    },
    hasCards && {
      key: "cards",
      title: t("stats.cards"),
      listEntries: () =>
        stats.cards.map((row) => ({
          ...row,
          figure: row.yellowCards + row.redCards,
          detail: `${t("stats.yellowCount", { count: row.yellowCards })}, ${t("stats.redCount", { count: row.redCards })}`,
        })),
    },
    hasGoalkeepers && {
      key: "goalkeepers",
      title: t("stats.goalkeepers"),
      listEntries: () =>
        stats.goalkeepers.map((row) => ({
          ...row,
          figure: formatAverage(row.average),
          detail: t("stats.conceded", { conceded: row.conceded, count: row.matches }),
        })),
    },
    {
      key: "attack",
      title: t("stats.bestAttack"),
      listEntries: () => stats.bestAttack.map(toTeamEntry),
    },
    {
      key: "defence",
      title: t("stats.bestDefence"),
      listEntries: () => stats.bestDefence.map(toTeamEntry),
    },
  ];
  return rankings.filter((ranking) => ranking !== false);
}
