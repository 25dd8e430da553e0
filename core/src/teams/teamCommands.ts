import { requireRow, requireStaff } from "../access";
import type { CommandInput, PlayerInput } from "../contract";
import { refreshFixtures, requireNotStarted } from "../fixtures";
import { groupBy, toNameKey } from "../lib";
import {
  deleteRows,
  insertRows,
  listApprovedTeams,
  updateRow,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
  type Team,
} from "../model";
import { createNotification } from "../notifications";
import { buildMissingPlayers } from "./playerCommands";
import { buildTeam, requireTeamCapacity, requireUniqueName } from "./teamRules";

function insertApprovedTeams(
  state: ChampionshipState,
  context: CommandContext,
  teams: Team[],
): CommandResult {
  if (teams.length === 0) return { state };
  requireNotStarted(state);
  requireTeamCapacity(state, teams.length);
  for (const team of teams) requireUniqueName(state, team);
  return refreshFixtures(insertRows(state, "teams", teams), context);
}

export function addTeam(
  state: ChampionshipState,
  context: CommandContext,
  { id, name }: CommandInput<"addTeam">,
): CommandResult {
  return insertApprovedTeams(state, context, [buildTeam(state, context, { id, name })]);
}

/** Matches teams and players by name, so importing the same list twice adds nothing. */
export function importTeams(
  state: ChampionshipState,
  context: CommandContext,
  input: { teams: { name: string; players: PlayerInput[] }[] },
): CommandResult {
  const existingTeams = new Map(
    listApprovedTeams(state).map((team) => [toNameKey(team.name), team]),
  );
  const newTeams: Team[] = [];
  const players = [...groupBy(input.teams, ({ name }) => toNameKey(name))].flatMap(
    ([nameKey, entries]) => {
      const team =
        existingTeams.get(nameKey) ?? buildTeam(state, context, { name: entries[0]?.name ?? "" });
      if (!existingTeams.has(nameKey)) newTeams.push(team);
      return buildMissingPlayers(
        state,
        context,
        team.id,
        entries.flatMap((entry) => entry.players),
      );
    },
  );
  return insertApprovedTeams(insertRows(state, "players", players), context, newTeams);
}

export function renameTeam(
  state: ChampionshipState,
  _context: CommandContext,
  { teamId, name }: CommandInput<"renameTeam">,
): CommandResult {
  requireUniqueName(state, { id: teamId, name });
  return { state: updateRow(state, "teams", teamId, { name }) };
}

export function deleteTeamRows(state: ChampionshipState, teamId: string): ChampionshipState {
  const targetIds = new Set<string | null>([
    teamId,
    ...state.players.filter((player) => player.teamId === teamId).map((player) => player.id),
  ]);
  const withoutLinks = deleteRows(state, "links", (link) => targetIds.has(link.targetId));
  const withoutPlayers = deleteRows(withoutLinks, "players", (player) => player.teamId === teamId);
  const withoutAdjustments = deleteRows(
    withoutPlayers,
    "adjustments",
    (adjustment) => adjustment.teamId === teamId,
  );
  return deleteRows(withoutAdjustments, "teams", (team) => team.id === teamId);
}

/** A captain may cancel a request, but only staff remove an approved team. */
export function removeTeam(
  state: ChampionshipState,
  context: CommandContext,
  { teamId }: CommandInput<"removeTeam">,
): CommandResult {
  const team = requireRow(state, "teams", teamId);
  if (team.status !== "approved") return { state: deleteTeamRows(state, teamId) };
  requireStaff(state, context);
  requireNotStarted(state);
  const result = refreshFixtures(deleteTeamRows(state, teamId), context);
  const notification = createNotification(state, context, {
    type: "team_removed",
    params: { team: team.name },
    recipientIds: [team.captainId],
  });
  return { ...result, notifications: [...(result.notifications ?? []), notification] };
}
