import type { Language, Plan } from "@copaviva/core/model";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { CASCADE, instant } from "./columns";

export const users = pgTable("users", {
  id: uuid("id").primaryKey(),
  email: text("email").notNull().unique(),
  displayName: text("display_name").notNull(),
  city: text("city"),
  lat: doublePrecision("lat"),
  lng: doublePrecision("lng"),
  language: text("language").$type<Language>().notNull(),
  emailReminders: boolean("email_reminders").notNull(),
  verified: boolean("verified").notNull(),
  verificationRequestedAt: instant("verification_requested_at"),
  plan: text("plan").$type<Plan>().notNull(),
  planExpiresAt: instant("plan_expires_at"),
});

export const signInCodes = pgTable("sign_in_codes", {
  email: text("email").primaryKey(),
  codeHash: text("code_hash").notNull(),
  attemptCount: integer("attempt_count").notNull(),
  createdAt: instant("created_at").notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, CASCADE),
    lastUsedAt: instant("last_used_at").notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Tied to a session, so that signing out stops the device's pushes. */
export const pushTokens = pgTable(
  "push_tokens",
  {
    token: text("token").primaryKey(),
    platform: text("platform").$type<"ios" | "android" | "web">().notNull(),
    sessionTokenHash: text("session_token_hash")
      .notNull()
      .references(() => sessions.tokenHash, CASCADE),
  },
  (table) => [index().on(table.sessionTokenHash)],
);

export const purchases = pgTable(
  "purchases",
  {
    id: text("id").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (table) => [index().on(table.userId)],
);

/** The layout that rate-limiter-flexible expects. Its migration makes it UNLOGGED, to save a disk flush. */
export const rateLimits = pgTable("rate_limits", {
  key: text("key").primaryKey(),
  points: integer("points").notNull().default(0),
  expire: bigint("expire", { mode: "number" }),
});
