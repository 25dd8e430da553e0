import type { MatchEvent, Score, SetScore } from "../model";

export function isSameScore(left: Score, right: Score): boolean {
  return (
    left.homeScore === right.homeScore &&
    left.awayScore === right.awayScore &&
    left.penaltiesHome === right.penaltiesHome &&
    left.penaltiesAway === right.penaltiesAway
  );
}

export function areSameSets(left: readonly SetScore[], right: readonly SetScore[]): boolean {
  return (
    left.length === right.length &&
    left.every((set, index) => set.home === right[index]?.home && set.away === right[index].away)
  );
}

function getEventKey({ type, side, playerId, assistPlayerId, minute, count }: MatchEvent): string {
  return [type, side, playerId, assistPlayerId, minute, count].join();
}

/** Multiset difference: the `events` that have no identical counterpart in `others`. */
export function subtractEvents(
  events: readonly MatchEvent[],
  others: readonly MatchEvent[],
): MatchEvent[] {
  const unmatchedKeys = others.map(getEventKey);
  return events.filter((event) => {
    const index = unmatchedKeys.indexOf(getEventKey(event));
    if (index >= 0) unmatchedKeys.splice(index, 1);
    return index < 0;
  });
}
