import {
  findTeamSide,
  ROLES,
  type AccessContext,
  type ChampionshipState,
  type Match,
  type Player,
  type Role,
  type Side,
  type Team,
} from "../model";

/** The team that the user captains or has asked to register, whatever its status. */
export function findOwnTeam(state: ChampionshipState, userId: string | null): Team | undefined {
  const teams = state.teams.filter((team) => userId !== null && team.captainId === userId);
  return teams.find((team) => team.status !== "rejected") ?? teams.at(-1);
}

export function findOwnPlayer(state: ChampionshipState, userId: string | null): Player | undefined {
  return userId === null ? undefined : state.players.find((player) => player.userId === userId);
}

export function findCaptainSide(
  state: ChampionshipState,
  match: Match,
  userId: string | null,
): Side | null {
  return findTeamSide(match, findOwnTeam(state, userId)?.id);
}

export function hasRole(state: ChampionshipState, userId: string | null, role: Role): boolean {
  switch (role) {
    case "owner":
      return state.championship.ownerId === userId;
    case "moderator":
      return state.moderators.some((moderator) => moderator.userId === userId);
    case "captain":
      return findOwnTeam(state, userId)?.status === "approved";
    case "player": {
      const teamId = findOwnPlayer(state, userId)?.teamId;
      return state.teams.some((team) => team.id === teamId && team.status === "approved");
    }
  }
}

export function listRoles(state: ChampionshipState, userId: string | null): Role[] {
  return ROLES.filter((role) => hasRole(state, userId, role));
}

/** Moderators keep this after the owner's plan lapses. */
export function canReadAdmin(state: ChampionshipState, userId: string | null): boolean {
  return hasRole(state, userId, "owner") || hasRole(state, userId, "moderator");
}

export function listStaffIds(
  state: ChampionshipState,
  { benefits }: Pick<AccessContext, "benefits">,
): string[] {
  const moderators = benefits.isPro ? state.moderators : [];
  return [state.championship.ownerId, ...moderators.map((moderator) => moderator.userId)];
}

export function isStaff(state: ChampionshipState, context: AccessContext): boolean {
  return context.userId !== null && listStaffIds(state, context).includes(context.userId);
}

export function canViewChampionship(state: ChampionshipState, userId: string | null): boolean {
  if (state.championship.status === "draft") return canReadAdmin(state, userId);
  return !state.championship.membersOnly || listRoles(state, userId).length > 0;
}

export function canViewTeamRequest(
  state: ChampionshipState,
  team: Team,
  userId: string | null,
): boolean {
  return userId !== null && (team.captainId === userId || canReadAdmin(state, userId));
}
