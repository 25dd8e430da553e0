import { z } from "zod";
import { LIMITS } from "../../model";
import { idField, instantField, matchMinutesField, venueField } from "../fields";
import {
  adjustmentInput,
  correctionInput,
  creationInput,
  reportInput,
  scheduleOptionsInput,
} from "../inputs";
import { createListSchema, type RouteTable } from "../route";
import { bracketView, matchSummary, matchView, scheduleAssignment } from "../views/matchViews";
import { adjustmentView, standingsView, statsView, suspensionsView } from "../views/rankingViews";

const matchList = createListSchema(matchSummary);
const teamIdList = z.array(idField).max(LIMITS.teams);

export const competitionRoutes = {
  generateFixtures: {
    method: "POST",
    path: "/championships/:championshipId/fixtures",
    summary: "Generate the fixtures from the given seeds or groups, or from a random draw",
    input: z.object({
      seeds: teamIdList.optional(),
      groups: z.array(teamIdList).max(LIMITS.groups).optional(),
    }),
    output: matchList,
  },
  listMatches: {
    method: "GET",
    path: "/championships/:championshipId/matches",
    summary: "List the matches by round",
    isPublic: true,
    output: matchList,
  },
  getMatch: {
    method: "GET",
    path: "/matches/:matchId",
    summary: "Get a match and its history, oldest first",
    isPublic: true,
    output: matchView,
  },
  updateMatch: {
    method: "PATCH",
    path: "/matches/:matchId",
    summary: "Set the date or venue",
    input: z.object({ scheduledAt: instantField.nullish(), venue: venueField.nullish() }),
    output: matchView,
  },
  submitReport: {
    method: "POST",
    path: "/matches/:matchId/reports",
    summary: "Report, confirm, dispute or rule",
    input: reportInput,
    output: matchView,
  },
  proposeSchedule: {
    method: "POST",
    path: "/championships/:championshipId/schedule/proposal",
    summary: "Compute dates and venues for the unplayed matches without saving them",
    input: scheduleOptionsInput,
    output: createListSchema(scheduleAssignment),
  },
  applySchedule: {
    method: "PUT",
    path: "/championships/:championshipId/schedule",
    summary: "Save dates and venues for many matches",
    input: z.object({
      matchMinutes: matchMinutesField,
      assignments: z
        .array(z.object({ matchId: idField, scheduledAt: instantField, venue: venueField }))
        .max(LIMITS.matches),
    }),
    output: matchList,
  },
  postponeRound: {
    method: "POST",
    path: "/championships/:championshipId/schedule/postponement",
    summary: "Move a round's unplayed matches so that the first falls on a date",
    input: z.object({
      round: z.int().min(1),
      date: scheduleOptionsInput.shape.startDate,
      includeLaterRounds: z.boolean().default(false),
    }),
    output: matchList,
  },
  getStandings: {
    method: "GET",
    path: "/championships/:championshipId/standings",
    summary: "Get the tables",
    isPublic: true,
    output: standingsView,
  },
  getBracket: {
    method: "GET",
    path: "/championships/:championshipId/bracket",
    summary: "Get the bracket",
    isPublic: true,
    output: bracketView,
  },
  getStats: {
    method: "GET",
    path: "/championships/:championshipId/stats",
    summary: "Get rankings and highlights",
    isPublic: true,
    output: statsView,
  },
  getSuspensions: {
    method: "GET",
    path: "/championships/:championshipId/suspensions",
    summary: "Get suspensions from cards",
    isPublic: true,
    output: suspensionsView,
  },
  addAdjustment: {
    method: "POST",
    path: "/championships/:championshipId/adjustments",
    summary: "Add or deduct points",
    input: adjustmentInput.extend(creationInput.shape).extend(correctionInput.shape),
    output: adjustmentView,
  },
  removeAdjustment: {
    method: "DELETE",
    path: "/adjustments/:adjustmentId",
    summary: "Undo an adjustment",
    input: correctionInput,
  },
} as const satisfies RouteTable;
