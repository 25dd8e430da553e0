import type { ChampionshipView, MatchSummary } from "@copaviva/core/contract";
import { getMinimumTeamCount } from "@copaviva/core/fixtures";

export type NextStep =
  | "requests"
  | "teams"
  | "invite"
  | "draw"
  | "publish"
  | "disputes"
  | "schedule"
  | "results"
  | "celebrate";

/** The one thing that an organizer should do now. */
export function findNextStep(
  championship: ChampionshipView,
  matches: MatchSummary[],
  pendingRequestCount: number,
): NextStep {
  const { status, teams, hasFixtures, hasStarted } = championship;
  if (pendingRequestCount > 0 && !hasStarted) return "requests";
  if (teams.length < getMinimumTeamCount(championship))
    return status === "draft" ? "teams" : "invite";
  if (!hasFixtures) return "draw";
  if (status === "draft") return "publish";
  if (status === "finished") return "celebrate";
  if (matches.some((match) => match.status === "disputed")) return "disputes";
  return !hasStarted && matches.every((match) => match.scheduledAt === null)
    ? "schedule"
    : "results";
}
