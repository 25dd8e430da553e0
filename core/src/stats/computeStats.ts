import type { MatchSummary, RankedPlayer, StatsView } from "../contract";
import { partitionByRank, sortByName, sumBy } from "../lib";
import {
  CARD_WEIGHTS,
  getOppositeSide,
  getResult,
  getSideScore,
  isCounted,
  isPlayed,
  listApprovedTeams,
  SIDES,
  sortChronologically,
  type ChampionshipState,
  type Match,
} from "../model";
import { toMatchSummary } from "../results";
import { computeTeamTotals, getOwnSide, groupMatchesByTeam } from "../standings";
import { listPlayedMatches, type PlayedMatch } from "./playedMatches";
import { countEventsByPlayer } from "./playerStats";

/** Equal keys share a rank: 1, 2, 2, 4. */
function assignRanks<Item>(
  items: Item[],
  getKey: (item: Item) => number[],
): (Item & { rank: number })[] {
  const rankedItems: (Item & { rank: number })[] = [];
  for (const partition of partitionByRank(items, getKey)) {
    const rank = rankedItems.length + 1;
    for (const item of partition) rankedItems.push({ rank, ...item });
  }
  return rankedItems;
}

function countGoals(match: Match): number {
  return getSideScore(match, "home") + getSideScore(match, "away");
}

function countGoalsConceded(
  playedMatches: PlayedMatch[],
): Map<string, { matches: number; conceded: number; average: number }> {
  const totals = new Map<string, { matches: number; conceded: number; average: number }>();
  for (const { match, report } of playedMatches) {
    for (const side of SIDES) {
      const playerId = report[`${side}GoalkeeperId`];
      if (playerId === null) continue;
      const matches = (totals.get(playerId)?.matches ?? 0) + 1;
      const conceded =
        (totals.get(playerId)?.conceded ?? 0) + getSideScore(match, getOppositeSide(side));
      totals.set(playerId, { matches, conceded, average: conceded / matches });
    }
  }
  return totals;
}

function measureUnbeatenRun(teamId: string, matches: Match[]): number {
  let longestRun = 0;
  let currentRun = 0;
  for (const match of sortChronologically(matches)) {
    currentRun = getResult(match, getOwnSide(match, teamId)) === "loss" ? 0 : currentRun + 1;
    longestRun = Math.max(longestRun, currentRun);
  }
  return longestRun;
}

/** The item with the largest key, unless its leading figure is zero. */
function findRecord<Item>(items: Item[], getKey: (item: Item) => number[]): Item | null {
  const best = partitionByRank(items, getKey)[0]?.[0];
  return best && getKey(best)[0] ? best : null;
}

function findRecordMatch(
  matches: Match[],
  getKey: (match: Match) => number[],
): MatchSummary | null {
  const match = findRecord(matches, getKey);
  return match && toMatchSummary(match);
}

export function computeStats(state: ChampionshipState): StatsView {
  const playedMatches = listPlayedMatches(state);
  const matches = playedMatches.map(({ match }) => match);
  const players = sortByName(state.players);
  const attachPlayers = <Figures>(
    figuresByPlayer: Map<string, Figures>,
  ): (Omit<RankedPlayer, "rank"> & Figures)[] =>
    players.flatMap(({ id, name, teamId }) => {
      const figures = figuresByPlayer.get(id);
      return figures ? [{ playerId: id, name, teamId, ...figures }] : [];
    });
  const counts = attachPlayers(countEventsByPlayer(playedMatches));

  const matchesByTeam = groupMatchesByTeam(state.matches.filter(isCounted));
  const teams = sortByName(listApprovedTeams(state)).map(({ id }) => ({
    teamId: id,
    matches: matchesByTeam.get(id) ?? [],
  }));
  const activeTeams = teams
    .map((team) => ({ ...team, matches: team.matches.filter(isPlayed) }))
    .filter((team) => team.matches.length > 0);
  const playedTotals = activeTeams.map((team) => computeTeamTotals(team.teamId, team.matches));

  return {
    playedCount: matches.length,
    goalCount: sumBy(matches, countGoals),
    topScorers: assignRanks(
      counts
        .filter(({ goals }) => goals > 0)
        .map(({ playerId, name, teamId, goals }) => ({ playerId, name, teamId, goals })),
      ({ goals }) => [goals],
    ),
    assists: assignRanks(
      counts
        .filter(({ assists }) => assists > 0)
        .map(({ playerId, name, teamId, assists }) => ({ playerId, name, teamId, assists })),
      ({ assists }) => [assists],
    ),
    cards: assignRanks(
      counts
        .filter(({ yellowCards, redCards }) => yellowCards + redCards > 0)
        .map(({ playerId, name, teamId, yellowCards, redCards }) => ({
          playerId,
          name,
          teamId,
          yellowCards,
          redCards,
        })),
      ({ yellowCards, redCards }) => [
        yellowCards * CARD_WEIGHTS.yellow + redCards * CARD_WEIGHTS.red,
      ],
    ),
    goalkeepers: assignRanks(attachPlayers(countGoalsConceded(playedMatches)), (goalkeeper) => [
      -goalkeeper.average,
      goalkeeper.matches,
    ]),
    bestAttack: assignRanks(
      playedTotals.map(({ teamId, goalsFor, played }) => ({
        teamId,
        total: goalsFor,
        average: goalsFor / played,
      })),
      ({ total }) => [total],
    ),
    bestDefence: assignRanks(
      playedTotals.map(({ teamId, goalsAgainst, played }) => ({
        teamId,
        total: goalsAgainst,
        average: goalsAgainst / played,
      })),
      ({ average }) => [-average],
    ),
    teams: teams.map((team) => computeTeamTotals(team.teamId, team.matches)),
    highlights: {
      biggestWin: findRecordMatch(matches, (match) => [
        Math.abs(getSideScore(match, "home") - getSideScore(match, "away")),
        countGoals(match),
      ]),
      highestScoring: findRecordMatch(matches, (match) => [countGoals(match)]),
      longestUnbeatenRun: findRecord(
        activeTeams.map((team) => ({
          teamId: team.teamId,
          length: measureUnbeatenRun(team.teamId, team.matches),
        })),
        ({ length }) => [length],
      ),
    },
  };
}
