import { z } from "zod";
import { acceptNumericText, codeField, emailField, longTextField, noteField } from "../fields";
import { profileInput } from "../inputs";
import { createListSchema, type RouteTable } from "../route";
import { notificationView, userView } from "../views/accountViews";
import { dashboardEntry } from "../views/championshipViews";

export const accountRoutes = {
  requestCode: {
    method: "POST",
    path: "/auth/code",
    summary: "Email a one-time sign-in code",
    isPublic: true,
    input: z.object({ email: emailField }),
  },
  verifyCode: {
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a code for a session token",
    isPublic: true,
    input: z.object({ email: emailField, code: codeField }),
    output: z.object({ token: z.string(), user: userView }),
  },
  signOut: { method: "POST", path: "/auth/sign-out", summary: "End this session" },
  getMe: { method: "GET", path: "/me", summary: "Get the signed-in user", output: userView },
  updateMe: {
    method: "PATCH",
    path: "/me",
    summary: "Edit the profile",
    input: profileInput.partial(),
    output: userView,
  },
  deleteMe: {
    method: "DELETE",
    path: "/me",
    summary: "Delete the account and what it owns",
    output: userView,
  },
  listMyChampionships: {
    method: "GET",
    path: "/me/championships",
    summary: "List the user's championships with what needs their attention",
    output: createListSchema(dashboardEntry),
  },
  listNotifications: {
    method: "GET",
    path: "/me/notifications",
    summary: "List notifications, newest first",
    input: z.object({ cursor: acceptNumericText(z.int().min(0)).optional() }),
    output: createListSchema(notificationView).extend({
      unreadCount: z.int(),
      nextCursor: z.int().nullable(),
    }),
  },
  markNotificationsRead: {
    method: "POST",
    path: "/me/notifications/read",
    summary: "Mark one notification as read, or all of them",
    input: z.object({ notificationId: z.int().optional() }),
  },
  savePushToken: {
    method: "PUT",
    path: "/me/push-token",
    summary: "Attach a device's push token to this session",
    input: z.object({
      token: noteField.regex(/^[ -~]+$/),
      platform: z.enum(["ios", "android", "web"]),
    }),
  },
  submitPurchase: {
    method: "POST",
    path: "/me/purchases",
    summary: "Redeem a store purchase",
    input: z.object({ proof: longTextField }),
    output: userView,
  },
  requestVerification: {
    method: "POST",
    path: "/me/verification",
    summary: "Ask for the verified badge",
    output: userView,
  },
} as const satisfies RouteTable;
