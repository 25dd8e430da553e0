import { z } from "zod";
import {
  EVENT_TYPES,
  MATCH_STATUSES,
  OUTCOMES,
  REPORT_KINDS,
  REPORT_SIDES,
  SIDES,
  STAGES,
} from "../../model";

const scoreView = z.object({
  homeTeamId: z.string().nullable(),
  awayTeamId: z.string().nullable(),
  homeScore: z.int().nullable(),
  awayScore: z.int().nullable(),
  penaltiesHome: z.int().nullable(),
  penaltiesAway: z.int().nullable(),
  outcome: z.enum(OUTCOMES).nullable(),
});

export const matchSummary = scoreView.extend({
  id: z.string(),
  stage: z.enum(STAGES),
  round: z.int(),
  groupLabel: z.string().nullable(),
  nextMatchId: z.string().nullable(),
  scheduledAt: z.string().nullable(),
  venue: z.string().nullable(),
  status: z.enum(MATCH_STATUSES),
  revision: z.int(),
});

const eventView = z.object({
  type: z.enum(EVENT_TYPES),
  side: z.enum(SIDES),
  playerId: z.string().nullable(),
  assistPlayerId: z.string().nullable(),
  minute: z.int().nullable(),
  count: z.int(),
});

const reportView = scoreView.extend({
  id: z.string(),
  matchId: z.string(),
  kind: z.enum(REPORT_KINDS),
  side: z.enum(REPORT_SIDES),
  byUserId: z.string().nullable(),
  byName: z.string(),
  createdAt: z.string(),
  events: z.array(eventView),
  sets: z.array(z.object({ home: z.int(), away: z.int() })),
  homeGoalkeeperId: z.string().nullable(),
  awayGoalkeeperId: z.string().nullable(),
  note: z.string().nullable().describe("For staff and the two captains"),
  isOwnTeamRuling: z.boolean(),
  isAutomatic: z.boolean(),
  isVoid: z.boolean(),
});

export const matchView = matchSummary.extend({
  championshipId: z.string(),
  acceptedReportId: z.string().nullable(),
  reports: z.array(reportView),
});

const bracketSlot = z.discriminatedUnion("type", [
  z.object({ type: z.literal("team"), teamId: z.string() }),
  z.object({ type: z.literal("bye") }),
  z.object({ type: z.literal("undecided") }),
  z.object({ type: z.literal("group_position"), groupLabel: z.string(), position: z.int() }),
  z.object({ type: z.literal("vacant") }).describe("Left empty by withdrawals"),
]);

const bracketNode = z.object({
  match: matchSummary.nullable().describe("Null for a bye"),
  home: bracketSlot,
  away: bracketSlot,
});

export const bracketView = z.object({
  rounds: z.array(z.object({ stage: z.enum(STAGES), nodes: z.array(bracketNode) })),
  thirdPlace: bracketNode.nullable(),
  championTeamId: z.string().nullable(),
});

export const scheduleAssignment = z.object({
  matchId: z.string(),
  scheduledAt: z.string(),
  venue: z.string(),
});

export type MatchSummary = z.infer<typeof matchSummary>;
export type ReportView = z.infer<typeof reportView>;
export type MatchView = z.infer<typeof matchView>;
export type BracketSlot = z.infer<typeof bracketSlot>;
export type BracketNode = z.infer<typeof bracketNode>;
export type Bracket = z.infer<typeof bracketView>;
export type ScheduleAssignment = z.infer<typeof scheduleAssignment>;
