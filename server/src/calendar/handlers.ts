import { requireTeamViewer, requireViewer } from "@copaviva/core/access";
import { MINUTE_MS } from "@copaviva/core/lib";
import { DomainError, formatRound } from "@copaviva/core/messages";
import { findTeamSide, type ChampionshipState, type Language } from "@copaviva/core/model";
import { describeMatch } from "@copaviva/core/notifications";
import { getScope } from "@copaviva/core/operations";
import { ICalCalendar, ICalEventStatus } from "ical-generator";
import { toViewContext, type ChampionshipStore } from "../championships";
import type { RouteHandlers } from "../http";
import type { ServerSettings } from "../settings";

const REFRESH_INTERVAL_SECONDS = 3600;

export function createCalendarHandlers({
  settings,
  store,
}: {
  settings: ServerSettings;
  store: ChampionshipStore;
}): RouteHandlers<"getChampionshipCalendar" | "getTeamCalendar"> {
  function renderCalendar(state: ChampionshipState, language: Language, teamId?: string): string {
    const { id, name, membersOnly, matchMinutes } = state.championship;
    // Calendar clients cannot sign in, so a feed would be readable by anyone with its address.
    if (membersOnly) throw new DomainError("not_found");
    const team = state.teams.find((candidate) => candidate.id === teamId);
    const calendar = new ICalCalendar({
      name: team ? `${team.name} · ${name}` : name,
      prodId: { company: "Copaviva", product: "Schedule" },
      ttl: REFRESH_INTERVAL_SECONDS,
    });
    for (const match of state.matches) {
      if (match.scheduledAt === null || (team && !findTeamSide(match, team.id))) continue;
      const start = new Date(match.scheduledAt);
      calendar.createEvent({
        id: match.id,
        sequence: match.scheduleRevision + match.revision,
        start,
        end: new Date(start.getTime() + matchMinutes * MINUTE_MS),
        summary: describeMatch(state, match),
        description: `${name} · ${formatRound(match, language)}`,
        location: match.venue,
        url: `${settings.PUBLIC_URL}/championship/${id}/match/${match.id}`,
        status: match.outcome === null ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
      });
    }
    return calendar.toString();
  }

  return {
    async getChampionshipCalendar(input, context) {
      const { state, benefits } = await store.read(getScope("getChampionshipCalendar", input));
      requireViewer(state, toViewContext(context, benefits));
      return renderCalendar(state, context.language);
    },

    async getTeamCalendar(input, context) {
      const { state, benefits } = await store.read(getScope("getTeamCalendar", input));
      requireTeamViewer(state, toViewContext(context, benefits), input);
      return renderCalendar(state, context.language, input.teamId);
    },
  };
}
