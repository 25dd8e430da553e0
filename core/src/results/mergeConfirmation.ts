import { DomainError } from "../messages";
import { pickVersion, SIDES, type MatchEvent, type ResultVersion, type Side } from "../model";
import { areSameSets, isSameScore, subtractEvents } from "./compareVersions";

const OPTIONAL_FIELDS = ["playerId", "assistPlayerId", "minute"] as const;

/**
 * Returns `reported` plus what `confirmation` adds for `side`: scorers, assists and the goalkeeper.
 * The confirmation may repeat or omit the reported details. Contradicting them is a dispute.
 */
export function mergeConfirmation(
  reported: ResultVersion,
  confirmation: ResultVersion,
  side: Side,
): ResultVersion {
  const contradictsSets =
    confirmation.sets.length > 0 && !areSameSets(reported.sets, confirmation.sets);
  if (!isSameScore(reported, confirmation) || contradictsSets)
    throw new DomainError("confirm_differs");

  const merged = {
    ...pickVersion(reported),
    events: mergeEvents(reported.events, confirmation.events, side),
  };
  merged[`${side}GoalkeeperId`] ??= confirmation[`${side}GoalkeeperId`];
  for (const field of SIDES.map((goalkeeperSide) => `${goalkeeperSide}GoalkeeperId` as const)) {
    if (confirmation[field] !== null && confirmation[field] !== merged[field])
      throw new DomainError("confirm_differs");
  }
  return merged;
}

function mergeEvents(reported: MatchEvent[], confirmed: MatchEvent[], side: Side): MatchEvent[] {
  const isSideGoal = (event: MatchEvent): boolean => event.type === "goal" && event.side === side;
  const additions = subtractEvents(confirmed, reported);
  if (!additions.every(isSideGoal)) throw new DomainError("confirm_differs");
  if (!reported.some(isSideGoal)) return [...reported, ...additions];

  // The report lists this side's goals, so each addition must fill the blanks of one of them.
  const merged = [...reported];
  const openGoals = new Set(subtractEvents(reported, confirmed).filter(isSideGoal));
  for (const addition of additions) {
    const [goal] = [...openGoals]
      .filter((candidate) => isCompatible(candidate, addition))
      .sort(
        (left, right) => countSharedFields(right, addition) - countSharedFields(left, addition),
      );
    if (!goal) throw new DomainError("confirm_differs");
    const completed = {
      ...addition,
      playerId: goal.playerId ?? addition.playerId,
      assistPlayerId: goal.assistPlayerId ?? addition.assistPlayerId,
      minute: goal.minute ?? addition.minute,
    };
    const remainder = { ...goal, count: goal.count - addition.count };
    merged.splice(merged.indexOf(goal), 1, completed, remainder);
    openGoals.delete(goal);
    openGoals.add(remainder);
  }
  return merged.filter((event) => event.count > 0);
}

/** An unknown scorer's count can be shared among several players. A named scorer's cannot change. */
function isCompatible(goal: MatchEvent, addition: MatchEvent): boolean {
  const fitsCount =
    goal.playerId === null ? addition.count <= goal.count : addition.count === goal.count;
  return (
    fitsCount &&
    OPTIONAL_FIELDS.every(
      (field) =>
        goal[field] === null || addition[field] === null || goal[field] === addition[field],
    )
  );
}

function countSharedFields(goal: MatchEvent, addition: MatchEvent): number {
  return OPTIONAL_FIELDS.filter((field) => goal[field] !== null && goal[field] === addition[field])
    .length;
}
