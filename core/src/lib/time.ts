import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A wall-clock reading: `date` is YYYY-MM-DD and `time` is HH:mm. */
export type LocalDateTime = { date: string; time: string };

const FORMAT_OPTIONS = {
  parts: {
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  },
  day: { weekday: "short", day: "numeric", month: "short" },
  dayWithYear: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  weekday: { weekday: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof FORMAT_OPTIONS;

// Constructing a formatter costs far more than using one. Zones go through Intl because
// dayjs's timezone plugin gives wrong offsets on Hermes.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(style: DateStyle, locale: string, timeZone: string): Intl.DateTimeFormat {
  const key = `${style} ${locale} ${timeZone}`;
  const formatter =
    formatterCache.get(key) ??
    new Intl.DateTimeFormat(locale, { ...FORMAT_OPTIONS[style], timeZone });
  formatterCache.set(key, formatter);
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function toLocalDateTime(instant: string | number, timeZone: string): LocalDateTime {
  const parts = getFormatter("parts", "en-US", timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/**
 * Returns a function from a time on `date` to epoch milliseconds. A repeated time resolves to its
 * first occurrence, and a skipped one moves forward by the gap.
 */
export function createDayConverter(date: string, timeZone: string): (time: string) => number {
  const getOffsetMs = (epochMs: number): number =>
    parseAsUtc(toLocalDateTime(epochMs, timeZone)) - epochMs;
  const midnightMs = parseAsUtc({ date, time: "00:00" });
  const earlierOffsetMs = getOffsetMs(midnightMs - DAY_MS);
  const laterOffsetMs = getOffsetMs(midnightMs + 2 * DAY_MS);
  return (time) => {
    const wallClockMs = parseAsUtc({ date, time });
    const isInEffect = (offsetMs: number): boolean =>
      earlierOffsetMs === laterOffsetMs || getOffsetMs(wallClockMs - offsetMs) === offsetMs;
    return wallClockMs - ([earlierOffsetMs, laterOffsetMs].find(isInEffect) ?? earlierOffsetMs);
  };
}

export function toInstant({ date, time }: LocalDateTime, timeZone: string): string {
  return new Date(createDayConverter(date, timeZone)(time)).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, "day").format("YYYY-MM-DD");
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

export function formatDate(
  date: string,
  locale: string,
  style: Exclude<DateStyle, "parts"> = "day",
): string {
  return getFormatter(style, locale, "UTC").format(parseAsUtc({ date, time: "12:00" }));
}

export function formatInstant(instant: string | number, timeZone: string, locale: string): string {
  const { date, time } = toLocalDateTime(instant, timeZone);
  return `${formatDate(date, locale)} · ${time}`;
}
