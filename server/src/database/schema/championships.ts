import type {
  ChampionshipStatus,
  CollectionName,
  Format,
  FormField,
  LinkKind,
  Modality,
  RegistrationMode,
  StoredImage,
  TieBreaker,
} from "@copaviva/core/model";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { CASCADE, instant } from "./columns";

export const championships = pgTable(
  "championships",
  {
    id: uuid("id").primaryKey(),
    ownerId: uuid("owner_id")
      .notNull()
      .references(() => users.id),
    name: text("name").notNull(),
    searchWords: text("search_words").array().notNull(),
    modality: text("modality").$type<Modality>().notNull(),
    city: text("city").notNull(),
    lat: doublePrecision("lat").notNull(),
    lng: doublePrecision("lng").notNull(),
    timeZone: text("time_zone").notNull(),
    format: text("format").$type<Format>().notNull(),
    homeAway: boolean("home_away").notNull(),
    groupCount: integer("group_count"),
    advancePerGroup: integer("advance_per_group"),
    bestNextPlaced: integer("best_next_placed").notNull(),
    thirdPlace: boolean("third_place").notNull(),
    pointsWin: integer("points_win").notNull(),
    pointsDraw: integer("points_draw").notNull(),
    pointsLoss: integer("points_loss").notNull(),
    tieBreakers: jsonb("tie_breakers").$type<TieBreaker[]>().notNull(),
    walkoverScore: integer("walkover_score").notNull(),
    suspensionsEnabled: boolean("suspensions_enabled").notNull(),
    yellowCardLimit: integer("yellow_card_limit").notNull(),
    matchMinutes: integer("match_minutes").notNull(),
    registration: text("registration").$type<RegistrationMode>().notNull(),
    membersOnly: boolean("members_only").notNull(),
    formFields: jsonb("form_fields").$type<FormField[]>().notNull(),
    inviteCode: text("invite_code").notNull().unique(),
    status: text("status").$type<ChampionshipStatus>().notNull(),
    championTeamId: uuid("champion_team_id"),
    logo: jsonb("logo").$type<StoredImage>(),
    lotSeed: text("lot_seed").notNull(),
    version: integer("version").notNull(),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index("championships_search_index").using("gin", sql`array_to_tsvector(${table.searchWords})`),
    index("championships_position_index")
      .using("gist", sql`point(${table.lng}, ${table.lat})`)
      .where(sql`${table.registration} = 'open'`),
  ],
);

/** The columns of every table whose rows belong to a championship's state. */
export const childColumns = {
  id: uuid("id").primaryKey(),
  /** Preserves the order in which rows were added. */
  sequence: bigint("sequence", { mode: "number" }).generatedAlwaysAsIdentity(),
  championshipId: uuid("championship_id")
    .notNull()
    .references(() => championships.id, CASCADE),
  createdAt: instant("created_at").notNull(),
};

/**
 * Everyone who has written to a championship. Every user id in its other rows is listed here,
 * so this is the one index that renaming and account deletion need.
 */
export const participants = pgTable(
  "participants",
  {
    championshipId: childColumns.championshipId,
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (table) => [
    primaryKey({ columns: [table.championshipId, table.userId] }),
    index().on(table.userId),
  ],
);

/** A ring buffer of the rows that each championship's latest versions touched. */
export const changeLog = pgTable(
  "change_log",
  {
    championshipId: childColumns.championshipId,
    slot: integer("slot").notNull(),
    version: integer("version").notNull(),
    rowIds: jsonb("row_ids").$type<Partial<Record<CollectionName, string[]>>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.championshipId, table.slot] })],
);

export const moderators = pgTable(
  "moderators",
  { ...childColumns, userId: uuid("user_id").notNull() },
  (table) => [index().on(table.championshipId)],
);

export const links = pgTable(
  "links",
  {
    ...childColumns,
    kind: text("kind").$type<LinkKind>().notNull(),
    targetId: uuid("target_id"),
    createdBy: uuid("created_by").notNull(),
    usedBy: uuid("used_by"),
  },
  (table) => [index().on(table.championshipId)],
);

export const announcements = pgTable(
  "announcements",
  {
    ...childColumns,
    title: text("title").notNull(),
    body: text("body").notNull(),
    editedAt: instant("edited_at"),
  },
  (table) => [index().on(table.championshipId)],
);

export const photos = pgTable(
  "photos",
  { ...childColumns, image: jsonb("image").$type<StoredImage>().notNull() },
  (table) => [index().on(table.championshipId)],
);

export const sponsors = pgTable(
  "sponsors",
  {
    ...childColumns,
    name: text("name").notNull(),
    url: text("url"),
    logo: jsonb("logo").$type<StoredImage>(),
  },
  (table) => [index().on(table.championshipId)],
);
