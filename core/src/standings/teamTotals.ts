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

type Tally = Record<"won" | "drawn" | "lost" | "absences" | "goalsFor" | "goalsAgainst", number>;

/** `matches` are the team's counted matches. */
export function tallyMatches(teamId: string, matches: readonly Match[]): Tally {
  const tally = { won: 0, drawn: 0, lost: 0, absences: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const match of matches) {
    const side = getOwnSide(match, teamId);
    const result = getResult(match, side);
    if (result === "win") tally.won += 1;
    else if (result === "draw") tally.drawn += 1;
    else tally.lost += 1;
    if (isAbsent(match, side)) tally.absences += 1;
    tally.goalsFor += getSideScore(match, side);
    tally.goalsAgainst += getSideScore(match, getOppositeSide(side));
  }
  return tally;
}

/** An absent team earns nothing, whatever a loss is worth. */
export function computePoints({ won, drawn, lost, absences }: Tally, rules: Championship): number {
  return won * rules.pointsWin + drawn * rules.pointsDraw + (lost - absences) * rules.pointsLoss;
}

export function computeTeamTotals(
  teamId: string,
  matches: readonly Match[],
  { won, drawn, lost, goalsFor, goalsAgainst }: Tally = tallyMatches(teamId, matches),
): TeamTotals {
  return {
    teamId,
    played: matches.length,
    won,
    drawn,
    lost,
    goalsFor,
    goalsAgainst,
    goalDifference: goalsFor - goalsAgainst,
    form: sortChronologically(matches)
      .slice(-FORM_LENGTH)
      .map((match) => getResult(match, getOwnSide(match, teamId))),
  };
}
