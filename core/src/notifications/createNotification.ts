import { canViewChampionship, listStaffIds } from "../access";
import type { MatchSummary } from "../contract";
import { isDefined, removeDuplicates } from "../lib";
import { formatScore } from "../messages";
import type {
  AccessContext,
  ChampionshipState,
  Match,
  NotificationType,
  OutgoingNotification,
  Score,
} from "../model";

type UserIds = readonly (string | null)[];

type NotificationOptions = {
  type: NotificationType;
  params?: Record<string, string>;
  match?: Match;
  recipientIds?: UserIds;
  assigneeIds?: UserIds;
  followTargetId?: string;
};

/** Leaves out the acting user, and followers of a championship that the public cannot see. */
export function createNotification(
  state: ChampionshipState,
  { userId }: Pick<AccessContext, "userId">,
  options: NotificationOptions,
): OutgoingNotification {
  const {
    type,
    params,
    match,
    recipientIds = [],
    assigneeIds = [],
    followTargetId = null,
  } = options;
  const excludeActor = (ids: UserIds): string[] =>
    removeDuplicates(ids.filter(isDefined)).filter((id) => id !== userId);
  return {
    content: {
      type,
      championshipId: state.championship.id,
      matchId: match?.id ?? null,
      params: {
        championship: state.championship.name,
        ...(match && { match: describeMatch(state, match) }),
        ...params,
      },
    },
    recipientIds: excludeActor([...recipientIds, ...assigneeIds]),
    assigneeIds: excludeActor(assigneeIds),
    followTargetId: canViewChampionship(state, null) ? followTargetId : null,
  };
}

/** Addresses staff, followers and the members of `teamIds` (every team by default). Drafts are silent. */
export function createBroadcast(
  state: ChampionshipState,
  context: AccessContext,
  options: Pick<NotificationOptions, "type" | "params" | "match"> & { teamIds?: string[] },
): OutgoingNotification[] {
  if (state.championship.status === "draft") return [];
  const teams = state.teams.filter(
    (team) => options.teamIds?.includes(team.id) ?? team.status === "approved",
  );
  const teamIds = new Set(teams.map((team) => team.id));
  const players = state.players.filter(
    (player) => player.userId !== null && teamIds.has(player.teamId),
  );
  const recipientIds = [
    ...listStaffIds(state, context),
    ...teams.map((team) => team.captainId),
    ...players.map((player) => player.userId),
  ];
  return [
    createNotification(state, context, {
      ...options,
      recipientIds,
      followTargetId: state.championship.id,
    }),
  ];
}

export function findCaptainId(state: ChampionshipState, teamId: string | null): string | null {
  return state.teams.find((team) => team.id === teamId)?.captainId ?? null;
}

export function describeMatch(
  state: ChampionshipState,
  match: MatchSummary,
  score: Score = match,
): string {
  const getName = (teamId: string | null): string =>
    state.teams.find((team) => team.id === teamId)?.name ?? "?";
  return `${getName(match.homeTeamId)} ${formatScore(score)} ${getName(match.awayTeamId)}`;
}
