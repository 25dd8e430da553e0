import { DomainError } from "../messages";
import {
  getRows,
  type AccessContext,
  type ChampionshipState,
  type CollectionName,
  type CollectionRows,
} from "../model";
import { canReadAdmin, canViewChampionship, canViewTeamRequest, hasRole, isStaff } from "./roles";

// Each guard answers 404 for what the user may not see before it answers 403 for what they may not do.

export function requireRow<Name extends CollectionName>(
  state: ChampionshipState,
  name: Name,
  id: string | null,
): CollectionRows[Name] {
  const row = getRows(state, name).find((candidate) => candidate.id === id);
  if (!row) throw new DomainError("not_found");
  return row;
}

export function requireViewer(
  state: ChampionshipState,
  { userId }: Pick<AccessContext, "userId">,
): void {
  if (!canViewChampionship(state, userId)) throw new DomainError("not_found");
}

export function requireAdminReader(state: ChampionshipState, context: AccessContext): void {
  requireViewer(state, context);
  if (!canReadAdmin(state, context.userId)) throw new DomainError("forbidden");
}

export function requireStaff(state: ChampionshipState, context: AccessContext): void {
  requireAdminReader(state, context);
  if (!isStaff(state, context)) throw new DomainError("moderator_read_only");
}

export function requireOwner(state: ChampionshipState, context: AccessContext): void {
  requireViewer(state, context);
  if (!hasRole(state, context.userId, "owner")) throw new DomainError("forbidden");
}

export function requireProPlan({ benefits }: Pick<AccessContext, "benefits">): void {
  if (!benefits.isPro) throw new DomainError("plan_required");
}

export function requireTeamViewer(
  state: ChampionshipState,
  context: AccessContext,
  { teamId }: { teamId: string },
): void {
  const team = requireRow(state, "teams", teamId);
  if (team.status === "approved") requireViewer(state, context);
  else if (!canViewTeamRequest(state, team, context.userId)) throw new DomainError("not_found");
}

export function requireTeamManager(
  state: ChampionshipState,
  context: AccessContext,
  input: { teamId: string },
): void {
  requireTeamViewer(state, context, input);
  const { captainId } = requireRow(state, "teams", input.teamId);
  if (captainId === null || captainId !== context.userId) requireStaff(state, context);
}

export function requirePlayerViewer(
  state: ChampionshipState,
  context: AccessContext,
  { playerId }: { playerId: string },
): void {
  requireTeamViewer(state, context, requireRow(state, "players", playerId));
}

export function requirePlayerManager(
  state: ChampionshipState,
  context: AccessContext,
  { playerId }: { playerId: string },
): void {
  requireTeamManager(state, context, requireRow(state, "players", playerId));
}
