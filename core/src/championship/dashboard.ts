import { canViewChampionship } from "../access";
import type { DashboardEntry, NamedMatch } from "../contract";
import { isDefined, partitionByRank } from "../lib";
import {
  findTeamSide,
  listActiveReports,
  sortChronologically,
  type ChampionshipState,
  type Match,
  type MatchStatus,
  type ViewContext,
} from "../model";
import { toMatchSummary } from "../results";
import { narrowToTeam, toPlayerViews } from "../stats";
import { toTeamSummary } from "../teams";
import { getChampionshipCard, getViewer } from "./championshipViews";

function toNamedMatch(state: ChampionshipState, context: ViewContext, match: Match): NamedMatch {
  const [homeTeam = null, awayTeam = null] = [match.homeTeamId, match.awayTeamId].map((teamId) => {
    const team = state.teams.find(({ id }) => id === teamId);
    return team && toTeamSummary(state, context, team);
  });
  return { ...toMatchSummary(match), homeTeam, awayTeam };
}

/** Unfinished championships first, and the newest first among equals. */
export function listDashboardEntries(
  sources: { state: ChampionshipState; context: ViewContext }[],
): { items: DashboardEntry[] } {
  const sortedSources = partitionByRank(sources, ({ state: { championship } }) => [
    Number(championship.status !== "finished"),
    Date.parse(championship.createdAt),
  ]).flat();
  return {
    items: sortedSources
      .map(({ state, context }) => findDashboardEntry(state, context))
      .filter(isDefined),
  };
}

/** Null when the user has no part in the championship, or may not see it. */
function findDashboardEntry(state: ChampionshipState, context: ViewContext): DashboardEntry | null {
  const viewer = getViewer(state, context);
  if (!canViewChampionship(state, context.userId) || (viewer.roles.length === 0 && !viewer.team))
    return null;

  const player = state.players.find(({ id }) => id === viewer.playerId);
  const captainedTeamId = viewer.roles.includes("captain") ? viewer.team?.id : undefined;
  const ownTeamId = captainedTeamId ?? player?.teamId;
  const countForStaff = (status: MatchStatus): number =>
    viewer.canManage ? state.matches.filter((match) => match.status === status).length : 0;
  const matchesToConfirm = state.matches.filter((match) => {
    const side = match.status === "reported" && findTeamSide(match, captainedTeamId);
    return side && listActiveReports(state, match.id).at(-1)?.side !== side;
  });
  const [nextMatch] = sortChronologically(
    state.matches.filter((match) => match.status === "scheduled" && findTeamSide(match, ownTeamId)),
  );

  return {
    ...getChampionshipCard(state, context),
    viewer,
    pendingRequestCount: viewer.canManage
      ? state.teams.filter(({ status }) => status === "pending").length
      : 0,
    disputeCount: countForStaff("disputed"),
    unconfirmedCount: countForStaff("reported"),
    matchesToConfirm: matchesToConfirm.map((match) => toNamedMatch(state, context, match)),
    nextMatch: nextMatch ? toNamedMatch(state, context, nextMatch) : null,
    player: player
      ? (toPlayerViews(narrowToTeam(state, player.teamId), [player])[0] ?? null)
      : null,
  };
}
