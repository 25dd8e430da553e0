import type { ChampionshipView, MatchSummary, TeamSummary } from "@copaviva/core/contract";
import { requireDefined } from "@copaviva/core/lib";
import { formatScore, TERMS } from "@copaviva/core/messages";
import type { Language, Score } from "@copaviva/core/model";
import { createContext, use } from "react";

export const ChampionshipContext = createContext<ChampionshipView | null>(null);

export function useChampionship(): ChampionshipView {
  return requireDefined(use(ChampionshipContext), "ChampionshipContext");
}

export function findTeam(
  { teams }: ChampionshipView,
  teamId: string | null | undefined,
): TeamSummary | undefined {
  return teams.find((team) => team.id === teamId);
}

export function formatMatchName(
  championship: ChampionshipView,
  match: Score & Pick<MatchSummary, "homeTeamId" | "awayTeamId">,
  language: Language,
): string {
  const getName = (teamId: string | null): string =>
    findTeam(championship, teamId)?.name ?? TERMS.undecided[language];
  return `${getName(match.homeTeamId)} ${formatScore(match)} ${getName(match.awayTeamId)}`;
}
