import { z } from "zod";
import { MATCH_RESULTS, TIE_BREAKERS } from "../../model";
import { matchSummary } from "./matchViews";

const teamTotals = z.object({
  teamId: z.string(),
  played: z.int(),
  won: z.int(),
  drawn: z.int(),
  lost: z.int(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  goalDifference: z.int(),
  form: z.array(z.enum(MATCH_RESULTS)).describe("The last five results, oldest first"),
});

const tableRow = teamTotals.extend({
  teamName: z.string(),
  position: z.int(),
  points: z.int(),
  decidedBy: z
    .enum(TIE_BREAKERS)
    .nullable()
    .describe("The tie-breaker that put this row below the one above"),
  qualifies: z.boolean(),
  isWithdrawn: z.boolean(),
});

export const adjustmentView = z.object({
  id: z.string(),
  championshipId: z.string(),
  teamId: z.string(),
  points: z.int(),
  reason: z.string(),
  createdAt: z.string(),
});

const groupTable = z.object({ label: z.string().nullable(), rows: z.array(tableRow) });

export const standingsView = z.object({
  groups: z.array(groupTable),
  nextPlaced: z
    .array(tableRow)
    .describe("The teams competing for the bestNextPlaced slots, best first"),
  adjustments: z.array(adjustmentView),
});

const playerCounts = z.object({
  goals: z.int(),
  assists: z.int(),
  yellowCards: z.int(),
  redCards: z.int(),
});

export const playerView = playerCounts.extend({
  id: z.string(),
  teamId: z.string(),
  name: z.string(),
  number: z.int().nullable(),
  isGoalkeeper: z.boolean(),
  isLinked: z.boolean(),
  isRemoved: z.boolean(),
  matches: z.int(),
});

export const playerDetailView = playerView.extend({
  championshipId: z.string(),
  appearances: z.array(playerCounts.extend({ matchId: z.string() })),
});

const rankedPlayer = z.object({
  rank: z.int(),
  playerId: z.string(),
  name: z.string(),
  teamId: z.string(),
});
const rankedTeam = z.object({
  rank: z.int(),
  teamId: z.string(),
  total: z.int(),
  average: z.number(),
});

export const statsView = z.object({
  playedCount: z.int(),
  goalCount: z.int(),
  topScorers: z.array(rankedPlayer.extend({ goals: z.int() })),
  assists: z.array(rankedPlayer.extend({ assists: z.int() })),
  cards: z.array(rankedPlayer.extend({ yellowCards: z.int(), redCards: z.int() })),
  goalkeepers: z.array(
    rankedPlayer.extend({ matches: z.int(), conceded: z.int(), average: z.number() }),
  ),
  bestAttack: z.array(rankedTeam),
  bestDefence: z.array(rankedTeam),
  teams: z.array(teamTotals),
  highlights: z.object({
    biggestWin: matchSummary.nullable(),
    highestScoring: matchSummary.nullable(),
    longestUnbeatenRun: z.object({ teamId: z.string(), length: z.int() }).nullable(),
  }),
});

export const suspensionsView = z.object({
  suspensions: z.array(
    z.object({
      playerId: z.string(),
      teamId: z.string(),
      cause: z.enum(["red", "yellow"]),
      matchId: z
        .string()
        .nullable()
        .describe("The match to miss; null while the team has no next match"),
      isServed: z.boolean(),
    }),
  ),
  atRisk: z
    .array(z.object({ playerId: z.string(), teamId: z.string() }))
    .describe("Players one yellow card from a suspension"),
});

export type TeamTotals = z.infer<typeof teamTotals>;
export type TableRow = z.infer<typeof tableRow>;
export type GroupTable = z.infer<typeof groupTable>;
export type StandingsView = z.infer<typeof standingsView>;
export type PlayerCounts = z.infer<typeof playerCounts>;
export type PlayerView = z.infer<typeof playerView>;
export type PlayerDetailView = z.infer<typeof playerDetailView>;
export type RankedPlayer = z.infer<typeof rankedPlayer>;
export type RankedTeam = z.infer<typeof rankedTeam>;
export type StatsView = z.infer<typeof statsView>;
export type SuspensionsView = z.infer<typeof suspensionsView>;
