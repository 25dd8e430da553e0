import type { MatchSummary, TeamSummary } from "../contract";
import { groupBy } from "../lib";
import { isBracketStage, listTeamIds, sortChronologically, type Stage } from "../model";

export type Round = { key: string; stage: Stage; round: number; matches: MatchSummary[] };

export function groupIntoRounds(matches: readonly MatchSummary[]): Round[] {
  return [...groupBy(matches, (match) => `${match.stage}-${match.round}`)].flatMap(
    ([key, roundMatches]) => {
      const [first] = roundMatches;
      return first
        ? [
            {
              key,
              stage: first.stage,
              round: first.round,
              matches: sortChronologically(roundMatches),
            },
          ]
        : [];
    },
  );
}

/** The first unfinished round from the latest one played, so one postponed match does not hold it back. */
export function findCurrentRound(rounds: readonly Round[]): Round | undefined {
  const isUnfinished = (round: Round): boolean =>
    round.matches.some((match) => match.status !== "validated");
  const hasBegun = (round: Round): boolean =>
    round.matches.some((match) => match.status !== "scheduled" && match.outcome === null);
  const latestIndex = Math.max(0, rounds.map(hasBegun).lastIndexOf(true));
  return rounds.slice(latestIndex).find(isUnfinished) ?? rounds.find(isUnfinished) ?? rounds.at(-1);
}

/** The teams that sit out a round in which their group plays. */
export function listByeTeams(round: Round, teams: readonly TeamSummary[]): TeamSummary[] {
  if (isBracketStage(round.stage)) return [];
  const playingIds = new Set(round.matches.flatMap(listTeamIds));
  const groupLabels = new Set(round.matches.map((match) => match.groupLabel));
  return teams.filter((team) => groupLabels.has(team.groupLabel) && !playingIds.has(team.id));
}
