import { sumBy } from "../lib";
import { DomainError } from "../messages";
import {
  getCreditedSide,
  getOppositeSide,
  getSideScore,
  isBracketStage,
  isCard,
  MODALITY_RULES,
  SIDES,
  type MatchEvent,
  type Modality,
  type Outcome,
  type ResultVersion,
  type Side,
  type Stage,
} from "../model";

export type SideRoster = { teamName: string; playerIds: ReadonlySet<string> };

export type VersionContext = {
  modality: Modality;
  stage: Stage;
  rosters: Record<Side, SideRoster>;
};

/** The side's goals plus the other side's own goals. */
export function countListedGoals(events: readonly MatchEvent[], side: Side): number {
  return sumBy(events, (event) =>
    !isCard(event) && getCreditedSide(event) === side ? event.count : 0,
  );
}

export function needsShootout(
  stage: Stage,
  { homeScore, awayScore }: Pick<ResultVersion, "homeScore" | "awayScore">,
): boolean {
  return isBracketStage(stage) && homeScore === awayScore;
}

export function hasWinner(outcome: Outcome): boolean {
  return outcome === "home_absent" || outcome === "away_absent";
}

export function validateVersion(version: ResultVersion, context: VersionContext): void {
  if (version.outcome !== null) {
    if (isBracketStage(context.stage) && !hasWinner(version.outcome))
      throw new DomainError("knockout_needs_winner");
    return;
  }
  if (version.homeScore === null || version.awayScore === null)
    throw new DomainError("score_required");
  validateModality(version, context.modality);
  validateSets(version);
  validateShootout(version, context.stage);
  version.events.forEach(validateEvent);
  for (const side of SIDES) {
    validatePlayers(version, side, context.rosters[side]);
    validateGoalCount(version, side, context.rosters[side]);
  }
}

function validateShootout(version: ResultVersion, stage: Stage): void {
  const { penaltiesHome, penaltiesAway } = version;
  if (!needsShootout(stage, version)) {
    if (penaltiesHome !== null || penaltiesAway !== null)
      throw new DomainError("shootout_not_allowed");
  } else if (penaltiesHome === null || penaltiesAway === null || penaltiesHome === penaltiesAway) {
    throw new DomainError("shootout_required");
  }
}

function validateModality(version: ResultVersion, modality: Modality): void {
  const rules = MODALITY_RULES[modality];
  const hasGoalkeeper = version.homeGoalkeeperId !== null || version.awayGoalkeeperId !== null;
  const hasForeignEvent = version.events.some(
    (event) =>
      !rules.eventTypes.includes(event.type) ||
      (event.assistPlayerId !== null && !rules.hasAssists),
  );
  if (
    hasForeignEvent ||
    (hasGoalkeeper && !rules.hasGoalkeepers) ||
    (version.sets.length > 0 && !rules.hasSets)
  ) {
    throw new DomainError("detail_not_in_modality");
  }
}

export function countSetsWon(sets: ResultVersion["sets"], side: Side): number {
  return sets.filter((set) => set[side] > set[getOppositeSide(side)]).length;
}

function validateSets(version: ResultVersion): void {
  const { sets } = version;
  if (sets.length === 0) return;
  const matchesScore = SIDES.every(
    (side) => countSetsWon(sets, side) === getSideScore(version, side),
  );
  if (!matchesScore || sets.some((set) => set.home === set.away))
    throw new DomainError("sets_mismatch");
}

function validateEvent(event: MatchEvent): void {
  if (isCard(event) && (event.playerId === null || event.count !== 1))
    throw new DomainError("card_needs_player");
  if (event.assistPlayerId === null) return;
  if (event.type !== "goal" || event.count !== 1 || event.assistPlayerId === event.playerId)
    throw new DomainError("invalid_assist");
}

function validatePlayers(version: ResultVersion, side: Side, roster: SideRoster): void {
  const eventPlayerIds = version.events
    .filter((event) => event.side === side)
    .flatMap((event) => [event.playerId, event.assistPlayerId]);
  if (
    [...eventPlayerIds, version[`${side}GoalkeeperId`]].some(
      (id) => id !== null && !roster.playerIds.has(id),
    )
  ) {
    throw new DomainError("player_not_in_team", { team: roster.teamName });
  }
}

function validateGoalCount(version: ResultVersion, side: Side, roster: SideRoster): void {
  const listed = countListedGoals(version.events, side);
  const score = getSideScore(version, side);
  // An own goal alone does not oblige the reporter to know the opponent's other scorers.
  const listsScorers = version.events.some((event) => event.type === "goal" && event.side === side);
  if (listed > score || (listsScorers && listed < score))
    throw new DomainError("goals_mismatch", { team: roster.teamName, listed, score });
}
