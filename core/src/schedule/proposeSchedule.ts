import type { ScheduleAssignment, ScheduleOptions } from "../contract";
import {
  addDays,
  getWeekday,
  MINUTE_MS,
  removeDuplicates,
  requireDefined,
  toInstant,
  toNameKey,
} from "../lib";
import { DomainError } from "../messages";
import type { Match } from "../model";
import { balanceKickOffTimes } from "./balanceKickOffTimes";
import { createScheduleTasks, type ScheduleTask, type TimeSlot } from "./scheduleTasks";

const MAX_YEARS = 10;

/** Fills the available slots day by day, in round order. Played matches stay where they are. */
export function proposeSchedule(
  matches: readonly Match[],
  timeZone: string,
  options: ScheduleOptions,
): ScheduleAssignment[] {
  const tasks = createScheduleTasks(matches, timeZone);
  const usedSlots = tasks.flatMap(({ slot }) => (slot ? [slot] : []));
  const openTasks = tasks.filter(({ slot }) => slot === null);
  if (openTasks.length === 0) throw new DomainError("nothing_to_schedule");

  const canUseSlot = createSlotCheck(options);
  const queue = [...openTasks];
  const lastDate = addDays(options.startDate, MAX_YEARS * 365);
  for (let date = options.startDate; queue.length > 0; date = addDays(date, 1)) {
    if (date > lastDate) throw new DomainError("schedule_too_long", { limit: MAX_YEARS });
    if (!options.weekdays.includes(getWeekday(date)) || options.excludedDates.includes(date))
      continue;
    const daySlots = listDaySlots(date, timeZone, options);
    const nearbyDates = [addDays(date, -1), date, addDays(date, 1)];
    const occupiedSlots = usedSlots.filter((slot) => nearbyDates.includes(slot.date));
    for (const slot of daySlots) {
      if (occupiedSlots.some((occupied) => isVenueClash(occupied, slot, options))) continue;
      const queueIndex = queue.findIndex((candidate) => canUseSlot(candidate, slot));
      const task = queue[queueIndex];
      if (!task) continue;
      queue.splice(queueIndex, 1);
      task.slot = slot;
      occupiedSlots.push(slot);
      usedSlots.push(slot);
    }
  }

  balanceKickOffTimes(openTasks, canUseSlot);
  return openTasks.map(({ match, slot }) => {
    const { startMs, venue } = requireDefined(slot, "the assigned slot");
    return { matchId: match.id, scheduledAt: new Date(startMs).toISOString(), venue };
  });
}

function listDaySlots(
  date: string,
  timeZone: string,
  { times, venues }: ScheduleOptions,
): TimeSlot[] {
  return removeDuplicates(times)
    .sort()
    .flatMap((time) => {
      const startMs = Date.parse(toInstant({ date, time }, timeZone));
      return venues.map((venue) => ({ startMs, date, time, venue }));
    });
}

function isVenueClash(left: TimeSlot, right: TimeSlot, { matchMinutes }: ScheduleOptions): boolean {
  return (
    Math.abs(left.startMs - right.startMs) < matchMinutes * MINUTE_MS &&
    toNameKey(left.venue) === toNameKey(right.venue)
  );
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
