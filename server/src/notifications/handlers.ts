import { LIMITS } from "@copaviva/core/model";
import { toInboxPage } from "@copaviva/core/notifications";
import { and, desc, eq, lt, type SQL } from "drizzle-orm";
import { notifications, pushTokens, type Database } from "../database";
import type { RouteHandlers } from "../http";

function matchUnread(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.isRead, false));
}

export function createNotificationHandlers({
  database,
}: {
  database: Database;
}): RouteHandlers<"listNotifications" | "markNotificationsRead" | "savePushToken"> {
  return {
    async listNotifications({ cursor }, { session, language }) {
      const [entries, unreadCount] = await Promise.all([
        database
          .select()
          .from(notifications)
          .where(
            and(
              eq(notifications.userId, session.user.id),
              cursor === undefined ? undefined : lt(notifications.id, cursor),
            ),
          )
          .orderBy(desc(notifications.id))
          .limit(LIMITS.notificationsPerPage + 1),
        database.$count(notifications, matchUnread(session.user.id)),
      ]);
      return toInboxPage(entries, unreadCount, language);
    },

    async markNotificationsRead({ notificationId }, { session }) {
      await database
        .update(notifications)
        .set({ isRead: true })
        .where(
          and(
            matchUnread(session.user.id),
            notificationId === undefined ? undefined : eq(notifications.id, notificationId),
          ),
        );
    },

    async savePushToken({ token, platform }, { session }) {
      const row = { token, platform, sessionTokenHash: session.tokenHash };
      await database
        .insert(pushTokens)
        .values(row)
        .onConflictDoUpdate({ target: pushTokens.token, set: row });
    },
  };
}
