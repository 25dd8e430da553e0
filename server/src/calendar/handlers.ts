import { requireTeamViewer, requireViewer } from "@copaviva/core/access";
import { DomainError } from "@copaviva/core/messages";
import type { ChampionshipState, Language } from "@copaviva/core/model";
import { getScope } from "@copaviva/core/operations";
import { toViewContext, type ChampionshipStore } from "../championships";
import type { RouteHandlers } from "../http";
import type { ServerSettings } from "../settings";
import { renderCalendar } from "./renderCalendar";

export function createCalendarHandlers({
  settings,
  store,
}: {
  settings: ServerSettings;
  store: ChampionshipStore;
}): RouteHandlers<"getChampionshipCalendar" | "getTeamCalendar"> {
  function renderFeed(state: ChampionshipState, language: Language, teamId?: string): string {
    // Calendar clients cannot sign in, so a feed would be readable by anyone with its address.
    if (state.championship.membersOnly) throw new DomainError("not_found");
    return renderCalendar(state, { publicUrl: settings.PUBLIC_URL, language, teamId });
  }

  return {
    async getChampionshipCalendar(input, context) {
      const { state, benefits } = await store.read(getScope("getChampionshipCalendar", input));
      requireViewer(state, toViewContext(context, benefits));
      return renderFeed(state, context.language);
    },

    async getTeamCalendar(input, context) {
      const { state, benefits } = await store.read(getScope("getTeamCalendar", input));
      requireTeamViewer(state, toViewContext(context, benefits), input);
      return renderFeed(state, context.language, input.teamId);
    },
  };
}
