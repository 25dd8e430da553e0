import { requireRow } from "../access";
import type { CommandInput, ModeratorView } from "../contract";
import {
  deleteRows,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
} from "../model";
import { revokeLinksCreatedBy } from "../teams";

export function listModerators(state: ChampionshipState): { items: ModeratorView[] } {
  return {
    items: state.moderators.map(({ id, userId }) => ({
      id,
      userId,
      displayName: state.participantNames[userId] ?? "",
    })),
  };
}

export function removeModerator(
  state: ChampionshipState,
  _context: CommandContext,
  { moderatorId }: CommandInput<"removeModerator">,
): CommandResult {
  const { userId } = requireRow(state, "moderators", moderatorId);
  return {
    state: revokeLinksCreatedBy(
      deleteRows(state, "moderators", ({ id }) => id === moderatorId),
      userId,
    ),
  };
}
