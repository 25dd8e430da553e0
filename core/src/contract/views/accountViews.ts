import { z } from "zod";
import { LANGUAGES, NOTIFICATION_TYPES, PLANS } from "../../model";

export const userView = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().describe("Empty until first set"),
  city: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  language: z.enum(LANGUAGES),
  emailReminders: z.boolean(),
  verified: z.boolean(),
  verificationRequested: z.boolean(),
  plan: z.enum(PLANS),
  planExpiresAt: z.string().nullable(),
});

export const organizerView = z.object({
  id: z.string(),
  displayName: z.string(),
  verified: z.boolean(),
});

export const notificationView = z.object({
  id: z.int(),
  type: z.enum(NOTIFICATION_TYPES),
  title: z.string(),
  body: z.string(),
  path: z.string().describe("The page of the app that the notification opens"),
  championshipId: z.string(),
  matchId: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: z.string(),
});

export type UserView = z.infer<typeof userView>;
export type OrganizerView = z.infer<typeof organizerView>;
export type NotificationView = z.infer<typeof notificationView>;
