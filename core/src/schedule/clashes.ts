import type { MatchSummary } from "../contract";
import { MINUTE_MS, toNameKey } from "../lib";
import { findTeamSide, listTeamIds } from "../model";

export type Clash = { match: MatchSummary; cause: "team" | "venue" };

/** The other matches that overlap `candidate` in time and share a team or its venue. */
export function findClashes(
  matches: readonly MatchSummary[],
  candidate: MatchSummary,
  matchMinutes: number,
): Clash[] {
  const { scheduledAt, venue } = candidate;
  if (scheduledAt === null) return [];
  return matches.flatMap((match): Clash[] => {
    if (match.id === candidate.id || match.scheduledAt === null || match.outcome !== null)
      return [];
    if (
      Math.abs(Date.parse(match.scheduledAt) - Date.parse(scheduledAt)) >=
      matchMinutes * MINUTE_MS
    )
      return [];
    if (listTeamIds(candidate).some((teamId) => findTeamSide(match, teamId)))
      return [{ match, cause: "team" }];
    return venue && match.venue && toNameKey(venue) === toNameKey(match.venue)
      ? [{ match, cause: "venue" }]
      : [];
  });
}
