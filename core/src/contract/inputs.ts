import { z } from "zod";
import { isValidTimeZone, removeDuplicates } from "../lib";
import {
  EVENT_TYPES,
  FORM_FIELD_TYPES,
  FORMATS,
  LANGUAGES,
  LIMITS,
  MODALITIES,
  OUTCOMES,
  REGISTRATION_MODES,
  REPORT_KINDS,
  SIDES,
  TIE_BREAKERS,
} from "../model";
import {
  dateField,
  idField,
  latitudeField,
  longitudeField,
  longTextField,
  matchMinutesField,
  nameField,
  noteField,
  scoreField,
  timeField,
  titleField,
} from "./fields";

/** A creation repeated with the same `id` returns the first result and adds nothing. */
export const creationInput = z.object({ id: idField.optional() });

/** Accepts the reset of later matches that already have reports. */
export const correctionInput = z.object({ resetLater: z.boolean().optional() });

export const profileInput = z.object({
  displayName: nameField,
  city: titleField.nullable(),
  lat: latitudeField.nullable(),
  lng: longitudeField.nullable(),
  language: z.enum(LANGUAGES),
  emailReminders: z.boolean(),
});

const formFieldInput = z
  .object({
    id: idField.optional(),
    label: titleField,
    type: z.enum(FORM_FIELD_TYPES),
    options: z.array(titleField).max(LIMITS.optionsPerField).overwrite(removeDuplicates).nullish(),
    required: z.boolean().default(false),
  })
  .superRefine(({ type, options }, context) => {
    if (type === "choice" && !options?.length)
      context.addIssue({ code: "too_small", origin: "array", minimum: 1, path: ["options"] });
  });

const pointsField = z.int().min(0).max(LIMITS.points);

export const settingsInput = z.object({
  name: nameField,
  modality: z.enum(MODALITIES),
  city: titleField,
  lat: latitudeField,
  lng: longitudeField,
  timeZone: nameField.refine(isValidTimeZone),
  format: z.enum(FORMATS),
  homeAway: z.boolean(),
  groupCount: z.int().min(1).max(LIMITS.groups).nullable(),
  advancePerGroup: z.int().min(1).max(LIMITS.teamsPerGroup).nullable(),
  bestNextPlaced: z.int().min(0).max(LIMITS.groups),
  thirdPlace: z.boolean(),
  pointsWin: pointsField,
  pointsDraw: pointsField,
  pointsLoss: pointsField,
  tieBreakers: z.array(z.enum(TIE_BREAKERS)).overwrite(removeDuplicates),
  walkoverScore: scoreField,
  suspensionsEnabled: z.boolean(),
  yellowCardLimit: z.int().min(2).max(10),
  registration: z.enum(REGISTRATION_MODES),
  membersOnly: z.boolean(),
  formFields: z.array(formFieldInput).max(LIMITS.formFields),
});

export type Settings = z.output<typeof settingsInput>;

export const playerInput = z.object({
  name: nameField,
  number: z.int().min(0).max(999).nullish(),
  isGoalkeeper: z.boolean().optional(),
});

export type PlayerInput = z.output<typeof playerInput>;

export const rosterInput = z.array(playerInput).max(LIMITS.rosterSize);

const optionalIdField = idField.nullable().default(null);
const shootoutField = z.int().min(0).max(LIMITS.shootoutScore).nullable().default(null);

const eventInput = z.object({
  type: z.enum(EVENT_TYPES),
  side: z.enum(SIDES),
  playerId: optionalIdField,
  assistPlayerId: optionalIdField,
  minute: z.int().min(0).max(LIMITS.eventMinute).nullable().default(null),
  count: scoreField.min(1).default(1),
});

export const reportInput = correctionInput.extend({
  id: idField,
  revision: z.int().min(0),
  kind: z.enum(REPORT_KINDS),
  homeScore: scoreField.nullable().default(null),
  awayScore: scoreField.nullable().default(null),
  penaltiesHome: shootoutField,
  penaltiesAway: shootoutField,
  outcome: z.enum(OUTCOMES).nullable().default(null),
  events: z.array(eventInput).max(LIMITS.eventsPerReport).default([]),
  sets: z
    .array(z.object({ home: scoreField, away: scoreField }))
    .max(LIMITS.setsPerReport)
    .default([]),
  homeGoalkeeperId: optionalIdField,
  awayGoalkeeperId: optionalIdField,
  note: noteField.nullish(),
});

export const adjustmentInput = z.object({
  teamId: idField,
  points: z
    .int()
    .min(-LIMITS.points)
    .max(LIMITS.points)
    .refine((points) => points !== 0),
  reason: noteField.min(1),
});

export const announcementInput = z.object({ title: titleField, body: longTextField });

export const scheduleOptionsInput = z.object({
  venues: z.array(titleField).min(1).max(20),
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7).describe("0 is Sunday"),
  times: z.array(timeField).min(1).max(48),
  startDate: dateField,
  excludedDates: z.array(dateField).max(366),
  matchMinutes: matchMinutesField,
  restMinutes: z
    .int()
    .min(0)
    .max(14 * 24 * 60),
  oneMatchPerDay: z.boolean().describe("A team plays at most once on any day"),
});

export type ScheduleOptions = z.output<typeof scheduleOptionsInput>;
