import { requireRow } from "../access";
import type { CommandInput, MatchSummary } from "../contract";
import { addDays, DAY_MS, indexById, toInstant, toLocalDateTime } from "../lib";
import { DomainError } from "../messages";
import {
  listTeamIds,
  patchChampionship,
  updateRows,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
  type Match,
} from "../model";
import { createBroadcast } from "../notifications";

type MatchSchedule = Pick<Match, "scheduledAt" | "venue">;

/** Sends one notification per person for the whole change, and none if nothing moved. */
function rescheduleMatches(
  state: ChampionshipState,
  context: CommandContext,
  schedules: Map<string, MatchSchedule>,
): CommandResult {
  const movedMatches: Match[] = [];
  const nextState = updateRows(state, "matches", (match) => {
    const schedule = schedules.get(match.id);
    if (!schedule || (schedule.scheduledAt === match.scheduledAt && schedule.venue === match.venue))
      return undefined;
    movedMatches.push({ ...match, ...schedule });
    return { ...schedule, scheduleRevision: match.scheduleRevision + 1 };
  });
  const [match] = movedMatches;
  if (!match) return { state };
  if (movedMatches.length > 1)
    return {
      state: nextState,
      notifications: createBroadcast(state, context, { type: "schedule_changed" }),
    };
  const { scheduledAt, venue } = match;
  const params = {
    timeZone: state.championship.timeZone,
    ...(scheduledAt && { scheduledAt }),
    ...(venue && { venue }),
  };
  return {
    state: nextState,
    notifications: createBroadcast(state, context, {
      type: "match_rescheduled",
      match,
      params,
      teamIds: listTeamIds(match),
    }),
  };
}

export function updateMatch(
  state: ChampionshipState,
  context: CommandContext,
  input: CommandInput<"updateMatch">,
): CommandResult {
  const match = requireRow(state, "matches", input.matchId);
  const { scheduledAt = match.scheduledAt, venue = match.venue } = input;
  return rescheduleMatches(
    state,
    context,
    new Map([[match.id, { scheduledAt, venue: venue || null }]]),
  );
}

export function applySchedule(
  state: ChampionshipState,
  context: CommandContext,
  { assignments, matchMinutes }: CommandInput<"applySchedule">,
): CommandResult {
  const matches = indexById(state.matches);
  if (assignments.some(({ matchId }) => matches.get(matchId)?.status !== "scheduled"))
    throw new DomainError("match_already_played");
  const schedules = new Map(
    assignments.map(({ matchId, scheduledAt, venue }) => [
      matchId,
      { scheduledAt, venue: venue || null },
    ]),
  );
  return rescheduleMatches(patchChampionship(state, { matchMinutes }), context, schedules);
}

type Postponement = Pick<CommandInput<"postponeRound">, "round" | "date" | "includeLaterRounds">;

/** Moves by whole local days, so kick-off times survive a change of daylight saving time. */
export function listPostponedMatches(
  matches: readonly MatchSummary[],
  timeZone: string,
  { round, date, includeLaterRounds }: Postponement,
): MatchSummary[] {
  const movable = matches.flatMap((match) => {
    const isIncluded = match.round === round || (includeLaterRounds && match.round > round);
    return isIncluded && match.status === "scheduled" && match.scheduledAt
      ? [{ match, local: toLocalDateTime(match.scheduledAt, timeZone) }]
      : [];
  });
  const [firstDate] = movable
    .filter(({ match }) => match.round === round)
    .map(({ local }) => local.date)
    .sort();
  if (!firstDate) return [];
  const dayCount = (Date.parse(date) - Date.parse(firstDate)) / DAY_MS;
  return movable.map(({ match, local }) => ({
    ...match,
    scheduledAt: toInstant({ date: addDays(local.date, dayCount), time: local.time }, timeZone),
  }));
}

export function postponeRound(
  state: ChampionshipState,
  context: CommandContext,
  postponement: Postponement,
): CommandResult {
  const movedMatches = listPostponedMatches(
    state.matches,
    state.championship.timeZone,
    postponement,
  );
  if (movedMatches.length === 0) throw new DomainError("nothing_to_postpone");
  return rescheduleMatches(
    state,
    context,
    new Map(movedMatches.map(({ id, scheduledAt, venue }) => [id, { scheduledAt, venue }])),
  );
}
