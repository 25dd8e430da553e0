import type { ScheduleAssignment, ScheduleOptions } from "../contract";
import {
  addDays,
  createDayConverter,
  getWeekday,
  MINUTE_MS,
  removeDuplicates,
  requireDefined,
} from "../lib";
import { DomainError } from "../messages";
import type { Match } from "../model";
import { balanceKickOffTimes } from "./balanceKickOffTimes";
import { createScheduleTasks, type ScheduleTask, type TimeSlot } from "./scheduleTasks";
import { VenueCalendar } from "./VenueCalendar";

const MAX_YEARS = 10;

/** Fills the available slots day by day, in round order. Played matches stay where they are. */
export function proposeSchedule(
  matches: readonly Match[],
  timeZone: string,
  options: ScheduleOptions,
): ScheduleAssignment[] {
  const tasks = createScheduleTasks(matches, timeZone);
  const openTasks = tasks.filter(({ slot }) => slot === null);
  if (openTasks.length === 0) throw new DomainError("nothing_to_schedule");
  const canUseSlot = createSlotCheck(options);
  const venues = new VenueCalendar(options.venues, options.matchMinutes);
  for (const { slot } of tasks) if (slot) venues.book(slot);

  // Only matches whose predecessors have a slot are candidates, which keeps each search short.
  const readyTasks = openTasks.filter(isReady);
  for (const kickOff of generateKickOffs(timeZone, options)) {
    for (const venue of venues.listFree(kickOff.startMs)) {
      const slot = { ...kickOff, venue };
      const task = readyTasks.find((candidate) => canUseSlot(candidate, slot));
      if (!task) break;
      task.slot = slot;
      venues.book(slot);
      readyTasks.splice(readyTasks.indexOf(task), 1);
      readyTasks.push(...removeDuplicates(task.successors).filter(isReady));
      readyTasks.sort((left, right) => left.order - right.order);
    }
    if (readyTasks.length === 0) break;
  }
  if (readyTasks.length > 0) throw new DomainError("schedule_too_long", { limit: MAX_YEARS });

  balanceKickOffTimes(openTasks, canUseSlot);
  return openTasks.map(({ match, slot }) => {
    const { startMs, venue } = requireDefined(slot, "the assigned slot");
    return { matchId: match.id, scheduledAt: new Date(startMs).toISOString(), venue };
  });
}

function isReady(task: ScheduleTask): boolean {
  return task.predecessors.every(({ slot }) => slot !== null);
}

function* generateKickOffs(
  timeZone: string,
  options: ScheduleOptions,
): Generator<Omit<TimeSlot, "venue">> {
  const times = removeDuplicates(options.times).sort();
  const firstWeekday = getWeekday(options.startDate);
  for (let dayIndex = 0; dayIndex < MAX_YEARS * 365; dayIndex += 1) {
    if (!options.weekdays.includes((firstWeekday + dayIndex) % 7)) continue;
    const date = addDays(options.startDate, dayIndex);
    if (options.excludedDates.includes(date)) continue;
    const toEpochMs = createDayConverter(date, timeZone);
    for (const time of times) yield { date, time, startMs: toEpochMs(time) };
  }
}

function createSlotCheck({
  matchMinutes,
  restMinutes,
  oneMatchPerDay,
}: ScheduleOptions): (task: ScheduleTask, slot: TimeSlot) => boolean {
  const minimumGapMs = (matchMinutes + restMinutes) * MINUTE_MS;
  const canFollow = (earlier: TimeSlot, later: TimeSlot): boolean =>
    later.startMs - earlier.startMs >= minimumGapMs &&
    !(oneMatchPerDay && earlier.date === later.date);
  return (task, slot) =>
    task.predecessors.every((other) => other.slot !== null && canFollow(other.slot, slot)) &&
    task.successors.every((other) => other.slot === null || canFollow(slot, other.slot)) &&
    task.playedByTeams.every(
      (other) => other.slot === null || canFollow(other.slot, slot) || canFollow(slot, other.slot),
    );
}
