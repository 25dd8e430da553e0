import { MINUTE_MS } from "@copaviva/core/lib";
import { formatRound } from "@copaviva/core/messages";
import {
  findTeamSide,
  type ChampionshipState,
  type Language,
  type Match,
} from "@copaviva/core/model";
import { describeMatch } from "@copaviva/core/notifications";
import ICAL from "ical.js";

type CalendarOptions = { publicUrl: string; language: Language; teamId?: string };

/** A property and a component in jCal (RFC 7265). */
type Property = [name: string, parameters: object, type: string, value: string | number];
type Component = [name: string, properties: Property[], components: Component[]];

const REFRESH_INTERVAL = "PT1H";

function formatDateTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/\.\d+/, "");
}

function createEvent(
  state: ChampionshipState,
  match: Match,
  { publicUrl, language }: CalendarOptions,
): Component {
  const { id, name, matchMinutes } = state.championship;
  const startMs = Date.parse(match.scheduledAt ?? "");
  const properties: Property[] = [
    ["uid", {}, "text", match.id],
    ["sequence", {}, "integer", match.scheduleRevision + match.revision],
    ["dtstamp", {}, "date-time", formatDateTime(Date.now())],
    ["dtstart", {}, "date-time", formatDateTime(startMs)],
    ["dtend", {}, "date-time", formatDateTime(startMs + matchMinutes * MINUTE_MS)],
    ["summary", {}, "text", describeMatch(state, match)],
    ["description", {}, "text", `${name} · ${formatRound(match, language)}`],
    ["url", {}, "uri", `${publicUrl}/championship/${id}/match/${match.id}`],
    ["status", {}, "text", match.outcome === null ? "CONFIRMED" : "CANCELLED"],
  ];
  if (match.venue !== null) properties.push(["location", {}, "text", match.venue]);
  return ["vevent", properties, []];
}

export function renderCalendar(state: ChampionshipState, options: CalendarOptions): string {
  const team = state.teams.find(({ id }) => id === options.teamId);
  const title = team ? `${team.name} · ${state.championship.name}` : state.championship.name;
  const properties: Property[] = [
    ["version", {}, "text", "2.0"],
    ["prodid", {}, "text", "-//Copaviva//Schedule//EN"],
    ["name", {}, "text", title],
    ["x-wr-calname", {}, "text", title],
    ["refresh-interval", {}, "duration", REFRESH_INTERVAL],
    ["x-published-ttl", {}, "unknown", REFRESH_INTERVAL],
  ];
  const events = state.matches
    .filter((match) => match.scheduledAt !== null && (!team || findTeamSide(match, team.id)))
    .map((match) => createEvent(state, match, options));
  return ICAL.stringify(["vcalendar", properties, events]);
}
