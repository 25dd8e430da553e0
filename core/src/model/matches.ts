import { compareText, isDefined } from "../lib";
import type { Match, MatchEvent, ResultVersion, Score } from "./entities";
import type { MatchResult, Side, Stage } from "./enums";

type Pairing = Pick<Match, "homeTeamId" | "awayTeamId">;

export const EMPTY_SCORE: Score = {
  homeScore: null,
  awayScore: null,
  penaltiesHome: null,
  penaltiesAway: null,
  outcome: null,
};

export const EMPTY_VERSION: ResultVersion = {
  ...EMPTY_SCORE,
  events: [],
  sets: [],
  homeGoalkeeperId: null,
  awayGoalkeeperId: null,
};

export function pickScore({
  homeScore,
  awayScore,
  penaltiesHome,
  penaltiesAway,
  outcome,
}: Score): Score {
  return { homeScore, awayScore, penaltiesHome, penaltiesAway, outcome };
}

export function pickVersion(source: ResultVersion): ResultVersion {
  const { events, sets, homeGoalkeeperId, awayGoalkeeperId } = source;
  return { ...pickScore(source), events, sets, homeGoalkeeperId, awayGoalkeeperId };
}

export function getOppositeSide(side: Side): Side {
  return side === "home" ? "away" : "home";
}

export function getTeamId(match: Pairing, side: Side): string | null {
  return side === "home" ? match.homeTeamId : match.awayTeamId;
}

export function listTeamIds(match: Pairing): string[] {
  return [match.homeTeamId, match.awayTeamId].filter(isDefined);
}

export function findTeamSide(match: Pairing, teamId: string | null | undefined): Side | null {
  if (!teamId) return null;
  if (match.homeTeamId === teamId) return "home";
  return match.awayTeamId === teamId ? "away" : null;
}

export function getSideScore(score: Score, side: Side): number {
  return (side === "home" ? score.homeScore : score.awayScore) ?? 0;
}

export function getShootoutScore(score: Score, side: Side): number | null {
  return side === "home" ? score.penaltiesHome : score.penaltiesAway;
}

export function isBracketStage(stage: Stage): boolean {
  return stage !== "league" && stage !== "group";
}

export function isAbsent(score: Pick<Score, "outcome">, side: Side): boolean {
  return (
    score.outcome === "both_absent" ||
    score.outcome === (side === "home" ? "home_absent" : "away_absent")
  );
}

/** Validated and not void. Includes walkovers. */
export function isCounted(match: Pick<Match, "status" | "outcome">): boolean {
  return match.status === "validated" && match.outcome !== "void";
}

/** Validated and actually contested. */
export function isPlayed(match: Pick<Match, "status" | "outcome">): boolean {
  return match.status === "validated" && match.outcome === null;
}

/** A match settled by a shootout is a draw. A walkover is a win even at 0–0. */
export function getResult(score: Score, side: Side): MatchResult {
  if (score.outcome !== null) return isAbsent(score, side) ? "loss" : "win";
  const margin = getSideScore(score, side) - getSideScore(score, getOppositeSide(side));
  if (margin === 0) return "draw";
  return margin > 0 ? "win" : "loss";
}

/** Includes the shootout. Null for a draw, a void match or a double absence. */
export function findWinningSide(score: Score): Side | null {
  if (score.outcome === "void" || score.outcome === "both_absent") return null;
  const homeResult = getResult(score, "home");
  if (homeResult !== "draw") return homeResult === "win" ? "home" : "away";
  if (score.penaltiesHome === null || score.penaltiesAway === null) return null;
  return score.penaltiesHome > score.penaltiesAway ? "home" : "away";
}

export function isCard(event: MatchEvent): boolean {
  return event.type === "yellow" || event.type === "red";
}

/** The side that an event is listed under: an own goal counts for the opponent. */
export function getCreditedSide(event: MatchEvent): Side {
  return event.type === "own_goal" ? getOppositeSide(event.side) : event.side;
}

export function listNamedPlayerIds(version: ResultVersion): string[] {
  const eventPlayerIds = version.events.flatMap((event) => [event.playerId, event.assistPlayerId]);
  return [...eventPlayerIds, version.homeGoalkeeperId, version.awayGoalkeeperId].filter(isDefined);
}

/** By date, or by round if any date is missing. */
export function sortChronologically<Item extends Pick<Match, "scheduledAt" | "round">>(
  matches: readonly Item[],
): Item[] {
  const hasAllDates = matches.every((match) => match.scheduledAt !== null);
  return [...matches].sort(
    (left, right) =>
      (hasAllDates ? compareText(left.scheduledAt ?? "", right.scheduledAt ?? "") : 0) ||
      left.round - right.round,
  );
}
