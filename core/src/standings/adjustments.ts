import type { CommandInput } from "../contract";
import { DomainError } from "../messages";
import {
  createRowBase,
  insertRows,
  listApprovedTeams,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
} from "../model";

export function addAdjustment(
  state: ChampionshipState,
  context: CommandContext,
  { id, teamId, points, reason }: CommandInput<"addAdjustment">,
): CommandResult {
  if (!listApprovedTeams(state).some((team) => team.id === teamId)) {
    throw new DomainError("invalid_input", { field: "teamId" }, { field: "teamId" });
  }
  return {
    state: insertRows(state, "adjustments", [
      { ...createRowBase(state, context, id), teamId, points, reason },
    ]),
  };
}
