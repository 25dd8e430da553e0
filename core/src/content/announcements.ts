import { requireRow } from "../access";
import type { AnnouncementView, CommandInput } from "../contract";
import {
  createRowBase,
  insertRows,
  updateRow,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
} from "../model";
import { createBroadcast } from "../notifications";

export function listAnnouncements(state: ChampionshipState): { items: AnnouncementView[] } {
  return { items: [...state.announcements].reverse() };
}

export function postAnnouncement(
  state: ChampionshipState,
  context: CommandContext,
  { id, title, body }: CommandInput<"postAnnouncement">,
): CommandResult {
  return {
    state: insertRows(state, "announcements", [
      { ...createRowBase(state, context, id), title, body, editedAt: null },
    ]),
    notifications: createBroadcast(state, context, {
      type: "announcement_posted",
      params: { title },
    }),
  };
}

export function updateAnnouncement(
  state: ChampionshipState,
  context: CommandContext,
  input: CommandInput<"updateAnnouncement">,
): CommandResult {
  const announcement = requireRow(state, "announcements", input.announcementId);
  const { title = announcement.title, body = announcement.body } = input;
  return {
    state: updateRow(state, "announcements", announcement.id, {
      title,
      body,
      editedAt: context.now,
    }),
  };
}
