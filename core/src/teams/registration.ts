import { listStaffIds, requireRow, requireViewer } from "../access";
import type { CommandInput } from "../contract";
import { refreshFixtures, requireNotStarted } from "../fixtures";
import { DomainError } from "../messages";
import {
  hasStarted,
  insertRows,
  LIMITS,
  updateRow,
  type AccessContext,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
} from "../model";
import { createNotification } from "../notifications";
import { parseFormAnswers } from "./formAnswers";
import { deleteTeamRows } from "./teamCommands";
import {
  buildTeam,
  requireSingleCaptaincy,
  requireTeamCapacity,
  requireUniqueName,
} from "./teamRules";

export function isAcceptingTeams(state: ChampionshipState): boolean {
  return state.championship.status !== "draft" && !hasStarted(state);
}

export function requireApplicant(
  state: ChampionshipState,
  context: AccessContext,
  { inviteCode }: { inviteCode?: string },
): void {
  const { status, registration } = state.championship;
  const hasInvite = inviteCode === state.championship.inviteCode;
  if (!hasInvite || status === "draft") requireViewer(state, context);
  if (status === "draft") throw new DomainError("not_published");
  if (!hasInvite && registration === "invite") throw new DomainError("invite_required");
}

export function registerTeam(
  state: ChampionshipState,
  context: CommandContext,
  input: CommandInput<"registerTeam">,
): CommandResult {
  const { userId } = context;
  requireNotStarted(state);
  requireSingleCaptaincy(state, { id: input.id, captainId: userId });
  requireUniqueName(state, input);
  if (state.teams.filter(({ status }) => status === "pending").length >= LIMITS.pendingRequests) {
    throw new DomainError("request_limit", { limit: LIMITS.pendingRequests });
  }
  const formAnswers = parseFormAnswers(state.championship.formFields, input.formAnswers);
  const team = buildTeam(state, context, {
    id: input.id,
    name: input.name,
    status: "pending",
    captainId: userId,
    registeredBy: userId,
    formAnswers,
  });
  // A new request replaces the same captain's rejected one.
  const rejectedTeam = state.teams.find(({ captainId }) => captainId === userId);
  return {
    state: insertRows(rejectedTeam ? deleteTeamRows(state, rejectedTeam.id) : state, "teams", [
      team,
    ]),
    notifications: [
      createNotification(state, context, {
        type: "team_requested",
        params: { team: team.name },
        assigneeIds: listStaffIds(state, context),
      }),
    ],
  };
}

export function approveTeam(
  state: ChampionshipState,
  context: CommandContext,
  { teamId }: CommandInput<"approveTeam">,
): CommandResult {
  const team = requireRow(state, "teams", teamId);
  if (team.status === "approved") return { state };
  requireNotStarted(state);
  requireTeamCapacity(state, 1);
  requireUniqueName(state, team);
  requireSingleCaptaincy(state, team);
  const result = refreshFixtures(
    updateRow(state, "teams", teamId, { status: "approved" }),
    context,
  );
  const notification = createNotification(state, context, {
    type: "team_approved",
    params: { team: team.name },
    recipientIds: [team.captainId],
  });
  return { ...result, notifications: [...(result.notifications ?? []), notification] };
}

export function rejectTeam(
  state: ChampionshipState,
  context: CommandContext,
  { teamId }: CommandInput<"rejectTeam">,
): CommandResult {
  const team = requireRow(state, "teams", teamId);
  if (team.status === "rejected") return { state };
  if (team.status === "approved") throw new DomainError("team_not_pending");
  return {
    state: updateRow(state, "teams", teamId, { status: "rejected" }),
    notifications: [
      createNotification(state, context, {
        type: "team_rejected",
        params: { team: team.name },
        recipientIds: [team.captainId],
      }),
    ],
  };
}
