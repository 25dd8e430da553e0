import { appendToGroup, MINUTE_MS, toNameKey } from "../lib";
import type { TimeSlot } from "./scheduleTasks";

type Booking = { venueKey: string; startMs: number };

/** Tracks when venues are in use. Names that differ only in case, accents or spacing are one venue. */
export class VenueCalendar {
  private readonly venues: [key: string, name: string][];
  private readonly matchMs: number;
  /** Buckets are one match long, so only neighbouring buckets can overlap. */
  private readonly bookingsByBucket = new Map<number, Booking[]>();

  constructor(venueNames: string[], matchMinutes: number) {
    this.venues = [...new Map(venueNames.map((name) => [toNameKey(name), name]))];
    this.matchMs = matchMinutes * MINUTE_MS;
  }

  book({ venue, startMs }: TimeSlot): void {
    appendToGroup(this.bookingsByBucket, Math.floor(startMs / this.matchMs), {
      venueKey: toNameKey(venue),
      startMs,
    });
  }

  listFree(startMs: number): string[] {
    const bucket = Math.floor(startMs / this.matchMs);
    const busyKeys = [bucket - 1, bucket, bucket + 1]
      .flatMap((index) => this.bookingsByBucket.get(index) ?? [])
      .filter((booking) => Math.abs(booking.startMs - startMs) < this.matchMs)
      .map((booking) => booking.venueKey);
    return this.venues.filter(([key]) => !busyKeys.includes(key)).map(([, name]) => name);
  }
}
