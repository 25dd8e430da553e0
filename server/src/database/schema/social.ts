import type { FollowTarget, NotificationType } from "@copaviva/core/model";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { childColumns, photos } from "./championships";
import { CASCADE, instant } from "./columns";
import { matches } from "./competition";

const userReference = uuid("user_id")
  .notNull()
  .references(() => users.id, CASCADE);
const creationTime = instant("created_at")
  .notNull()
  .default(sql`now()`);

export const follows = pgTable(
  "follows",
  {
    userId: userReference,
    targetType: text("target_type").$type<FollowTarget>().notNull(),
    targetId: uuid("target_id").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.targetId, table.targetType] }),
    index().on(table.targetId),
  ],
);

export const notifications = pgTable(
  "notifications",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    /** Shared by all recipients of one event, which makes a repeated delivery harmless. */
    eventId: uuid("event_id").notNull(),
    userId: userReference,
    type: text("type").$type<NotificationType>().notNull(),
    championshipId: childColumns.championshipId,
    matchId: uuid("match_id").references(() => matches.id, CASCADE),
    params: jsonb("params").$type<Record<string, string>>().notNull(),
    isRead: boolean("is_read").notNull().default(false),
    createdAt: creationTime,
  },
  (table) => [
    unique().on(table.eventId, table.userId),
    index().on(table.userId, table.id),
    index().on(table.championshipId),
    index().on(table.matchId),
  ],
);

export const abuseReports = pgTable("abuse_reports", {
  id: uuid("id").primaryKey(),
  userId: userReference,
  championshipId: childColumns.championshipId,
  photoId: uuid("photo_id").references(() => photos.id, CASCADE),
  reason: text("reason").notNull(),
  createdAt: creationTime,
});
