import { settingsInput } from "@copaviva/core/contract";
import { EVENT_TYPES } from "@copaviva/core/model";
import { z } from "zod";

const recordedMatch = z.object({
  stage: z.string().optional(),
  home: z.string(),
  away: z.string(),
  homeScore: z.int(),
  awayScore: z.int(),
  penaltiesHome: z.int().nullish(),
  penaltiesAway: z.int().nullish(),
  events: z
    .array(
      z.object({
        type: z.enum(EVENT_TYPES),
        team: z.string(),
        player: z.string(),
        minute: z.int().nullish(),
      }),
    )
    .default([]),
});

const publishedRow = z.object({
  team: z.string(),
  played: z.int(),
  won: z.int(),
  drawn: z.int(),
  lost: z.int(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  points: z.int(),
});

export const competitionFile = z.object({
  name: z.string(),
  rules: settingsInput.partial(),
  groups: z.array(
    z.object({
      teams: z.array(z.string()),
      adjustments: z.array(z.object({ team: z.string(), points: z.int() })).default([]),
      matches: z.array(recordedMatch),
      expected: z.array(publishedRow),
    }),
  ),
  knockout: z.array(recordedMatch).default([]),
  champion: z.string().optional(),
  expectedNextPlaced: z.array(z.string()).optional(),
  expectedTopScorers: z.array(z.object({ player: z.string(), goals: z.int() })).default([]),
});

export type RecordedMatch = z.infer<typeof recordedMatch>;
export type Competition = z.infer<typeof competitionFile>;
