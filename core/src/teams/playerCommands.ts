import { requirePlayerManager, requireRow } from "../access";
import type { CommandInput, PlayerInput } from "../contract";
import { toNameKey } from "../lib";
import { DomainError } from "../messages";
import {
  createRowBase,
  deleteRows,
  insertRows,
  LIMITS,
  listNamedPlayerIds,
  listRoster,
  updateRow,
  type AccessContext,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
  type Player,
} from "../model";

/** Namesakes are different players when both have shirt numbers and these differ. */
export function isSamePlayer(left: PlayerInput, right: PlayerInput): boolean {
  return (
    (left.number ?? right.number ?? null) === (right.number ?? left.number ?? null) &&
    toNameKey(left.name) === toNameKey(right.name)
  );
}

function buildPlayers(
  state: ChampionshipState,
  context: CommandContext,
  teamId: string,
  inputs: (PlayerInput & { id?: string })[],
): Player[] {
  if (listRoster(state, teamId).length + inputs.length > LIMITS.rosterSize)
    throw new DomainError("roster_limit", { limit: LIMITS.rosterSize });
  return inputs.map(({ id, name, number = null, isGoalkeeper = false }) => ({
    ...createRowBase(state, context, id),
    teamId,
    name,
    number,
    isGoalkeeper,
    userId: null,
    removedAt: null,
  }));
}

export function buildMissingPlayers(
  state: ChampionshipState,
  context: CommandContext,
  teamId: string,
  inputs: PlayerInput[],
): Player[] {
  const roster = listRoster(state, teamId);
  return buildPlayers(
    state,
    context,
    teamId,
    inputs.filter((input) => !roster.some((player) => isSamePlayer(player, input))),
  );
}

export function addPlayer(
  state: ChampionshipState,
  context: CommandContext,
  input: CommandInput<"addPlayer">,
): CommandResult {
  return {
    state: insertRows(state, "players", buildPlayers(state, context, input.teamId, [input])),
  };
}

export function importPlayers(
  state: ChampionshipState,
  context: CommandContext,
  { teamId, players }: CommandInput<"importPlayers">,
): CommandResult {
  return {
    state: insertRows(state, "players", buildMissingPlayers(state, context, teamId, players)),
  };
}

export function updatePlayer(
  state: ChampionshipState,
  _context: CommandContext,
  input: CommandInput<"updatePlayer">,
): CommandResult {
  const player = requireRow(state, "players", input.playerId);
  const { name = player.name, number = player.number, isGoalkeeper = player.isGoalkeeper } = input;
  return { state: updateRow(state, "players", player.id, { name, number, isGoalkeeper }) };
}

/** A player whom any report names is kept, off the roster, so that history and statistics stay whole. */
export function removePlayer(
  state: ChampionshipState,
  context: CommandContext,
  { playerId }: CommandInput<"removePlayer">,
): CommandResult {
  const withoutLinks = deleteRows(state, "links", (link) => link.targetId === playerId);
  if (!state.reports.some((report) => listNamedPlayerIds(report).includes(playerId))) {
    return { state: deleteRows(withoutLinks, "players", (player) => player.id === playerId) };
  }
  const removedAt = requireRow(state, "players", playerId).removedAt ?? context.now;
  return { state: updateRow(withoutLinks, "players", playerId, { removedAt, userId: null }) };
}

export function requireLinkedUserOrManager(
  state: ChampionshipState,
  context: AccessContext,
  input: { playerId: string },
): void {
  const { userId } = requireRow(state, "players", input.playerId);
  if (userId === null || userId !== context.userId) requirePlayerManager(state, context, input);
}
