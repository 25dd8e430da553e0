import type {
  FormAnswers,
  MatchEvent,
  MatchStatus,
  Outcome,
  ReportKind,
  ReportSide,
  SetScore,
  Stage,
  StoredImage,
  Team,
  TeamStatus,
} from "@copaviva/core/model";
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { childColumns } from "./championships";
import { CASCADE, instant } from "./columns";

export const teams = pgTable(
  "teams",
  {
    ...childColumns,
    name: text("name").notNull(),
    captainId: uuid("captain_id"),
    status: text("status").$type<TeamStatus>().notNull(),
    groupLabel: text("group_label"),
    seed: integer("seed"),
    formAnswers: jsonb("form_answers").$type<FormAnswers>().notNull(),
    registeredBy: uuid("registered_by"),
    logo: jsonb("logo").$type<StoredImage>(),
    withdrawal: text("withdrawal").$type<Team["withdrawal"]>(),
  },
  (table) => [index().on(table.championshipId)],
);

const teamReference = uuid("team_id")
  .notNull()
  .references(() => teams.id, CASCADE);

export const players = pgTable(
  "players",
  {
    ...childColumns,
    teamId: teamReference,
    name: text("name").notNull(),
    userId: uuid("user_id"),
    number: integer("number"),
    isGoalkeeper: boolean("is_goalkeeper").notNull(),
    removedAt: instant("removed_at"),
  },
  (table) => [index().on(table.championshipId), index().on(table.teamId)],
);

export const adjustments = pgTable(
  "adjustments",
  {
    ...childColumns,
    teamId: teamReference,
    points: integer("points").notNull(),
    reason: text("reason").notNull(),
  },
  (table) => [index().on(table.championshipId), index().on(table.teamId)],
);

const resultColumns = {
  homeTeamId: uuid("home_team_id"),
  awayTeamId: uuid("away_team_id"),
  homeScore: integer("home_score"),
  awayScore: integer("away_score"),
  penaltiesHome: integer("penalties_home"),
  penaltiesAway: integer("penalties_away"),
  outcome: text("outcome").$type<Outcome>(),
  revision: integer("revision").notNull(),
};

export const matches = pgTable(
  "matches",
  {
    ...childColumns,
    ...resultColumns,
    stage: text("stage").$type<Stage>().notNull(),
    round: integer("round").notNull(),
    indexInRound: integer("index_in_round").notNull(),
    groupLabel: text("group_label"),
    nextMatchId: uuid("next_match_id"),
    scheduledAt: instant("scheduled_at"),
    venue: text("venue"),
    status: text("status").$type<MatchStatus>().notNull(),
    scheduleRevision: integer("schedule_revision").notNull(),
    acceptedReportId: uuid("accepted_report_id"),
    firstReportedAt: instant("first_reported_at"),
  },
  (table) => [index().on(table.championshipId)],
);

export const reports = pgTable(
  "reports",
  {
    ...childColumns,
    ...resultColumns,
    matchId: uuid("match_id")
      .notNull()
      .references(() => matches.id, CASCADE),
    kind: text("kind").$type<ReportKind>().notNull(),
    side: text("side").$type<ReportSide>().notNull(),
    byUserId: uuid("by_user_id"),
    events: jsonb("events").$type<MatchEvent[]>().notNull(),
    sets: jsonb("sets").$type<SetScore[]>().notNull(),
    homeGoalkeeperId: uuid("home_goalkeeper_id"),
    awayGoalkeeperId: uuid("away_goalkeeper_id"),
    note: text("note"),
    isOwnTeamRuling: boolean("is_own_team_ruling").notNull(),
    isAutomatic: boolean("is_automatic").notNull(),
    isVoid: boolean("is_void").notNull(),
  },
  (table) => [index().on(table.championshipId), unique().on(table.matchId, table.revision)],
);
