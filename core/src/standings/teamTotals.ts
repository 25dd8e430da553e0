import type { TeamTotals } from "../contract";
import { appendToGroup } from "../lib";
import {
  getOppositeSide,
  getResult,
  getSideScore,
  isAbsent,
  sortChronologically,
  type Championship,
  type Match,
  type Side,
} from "../model";

const FORM_LENGTH = 5;

export function groupMatchesByTeam(matches: readonly Match[]): Map<string, Match[]> {
  const matchesByTeam = new Map<string, Match[]>();
  for (const match of matches) {
    if (match.homeTeamId) appendToGroup(matchesByTeam, match.homeTeamId, match);
    if (match.awayTeamId) appendToGroup(matchesByTeam, match.awayTeamId, match);
  }
  return matchesByTeam;
}

/** `match` must involve `teamId`. */
export function getOwnSide(match: Match, teamId: string): Side {
  return match.homeTeamId === teamId ? "home" : "away";
}

/** `matches` are the team's counted matches. */
export function computeTeamTotals(teamId: string, matches: readonly Match[]): TeamTotals {
  const counts = { win: 0, draw: 0, loss: 0 };
  let goalsFor = 0;
  let goalsAgainst = 0;
  for (const match of matches) {
    const side = getOwnSide(match, teamId);
    counts[getResult(match, side)] += 1;
    goalsFor += getSideScore(match, side);
    goalsAgainst += getSideScore(match, getOppositeSide(side));
  }
  return {
    teamId,
    played: matches.length,
    won: counts.win,
    drawn: counts.draw,
    lost: counts.loss,
    goalsFor,
    goalsAgainst,
    goalDifference: goalsFor - goalsAgainst,
    form: sortChronologically(matches)
      .slice(-FORM_LENGTH)
      .map((match) => getResult(match, getOwnSide(match, teamId))),
  };
}

/** An absent team earns nothing, whatever a loss is worth. */
export function computeMatchPoints(
  teamId: string,
  matches: readonly Match[],
  rules: Championship,
): number {
  const pointsByResult = { win: rules.pointsWin, draw: rules.pointsDraw, loss: rules.pointsLoss };
  let points = 0;
  for (const match of matches) {
    const side = getOwnSide(match, teamId);
    if (!isAbsent(match, side)) points += pointsByResult[getResult(match, side)];
  }
  return points;
}
