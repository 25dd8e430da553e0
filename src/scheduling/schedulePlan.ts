import type { ScheduleOptions } from "@copaviva/core/contract";
import { createRange } from "@copaviva/core/lib";

/** What the form edits. `toScheduleOptions` turns it into what the scheduler takes. */
export type SchedulePlan = Omit<ScheduleOptions, "restMinutes" | "oneMatchPerDay"> & {
  kind: "weekly" | "oneDay";
  restHours: number;
  restMinutes: number;
  firstTime: string;
};

const MINUTES_PER_DAY = 24 * 60;
const MAX_KICK_OFF_TIMES = 48;

/** Back-to-back kick-offs from `firstTime` until midnight. */
function listConsecutiveTimes(firstTime: string, matchMinutes: number): string[] {
  const [hours = 0, minutes = 0] = firstTime.split(":").map(Number);
  const padDigits = (value: number): string => String(value).padStart(2, "0");
  return createRange(firstTime ? MAX_KICK_OFF_TIMES : 0)
    .map((index) => hours * 60 + minutes + index * matchMinutes)
    .filter((minuteOfDay) => minuteOfDay < MINUTES_PER_DAY)
    .map(
      (minuteOfDay) => `${padDigits(Math.floor(minuteOfDay / 60))}:${padDigits(minuteOfDay % 60)}`,
    );
}

/** Four kick-offs on the hour, far enough apart for one venue. */
export function listDefaultTimes(matchMinutes: number): string[] {
  return listConsecutiveTimes("09:00", Math.ceil(matchMinutes / 60) * 60).slice(0, 4);
}

export function toScheduleOptions({
  kind,
  restHours,
  restMinutes,
  firstTime,
  ...plan
}: SchedulePlan): ScheduleOptions {
  const removeBlanks = (values: string[]): string[] => values.filter((value) => value.trim());
  const options = {
    ...plan,
    venues: removeBlanks(plan.venues),
    times: removeBlanks(plan.times),
    excludedDates: removeBlanks(plan.excludedDates),
  };
  if (kind === "weekly") return { ...options, restMinutes: restHours * 60, oneMatchPerDay: true };
  return {
    ...options,
    restMinutes,
    oneMatchPerDay: false,
    weekdays: createRange(7),
    excludedDates: [],
    times: listConsecutiveTimes(firstTime, plan.matchMinutes),
  };
}
