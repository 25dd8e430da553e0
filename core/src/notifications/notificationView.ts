import type { NotificationView, RouteOutput } from "../contract";
import { renderNotification } from "../messages";
import { LIMITS, type Language, type NotificationContent, type NotificationType } from "../model";

export type InboxEntry = NotificationContent & {
  id: number;
  userId: string;
  isRead: boolean;
  createdAt: string;
};

const PATH_SUFFIXES: Partial<Record<NotificationType, string>> = {
  team_requested: "/admin/teams",
  fixtures_generated: "?tab=schedule",
  schedule_changed: "?tab=schedule",
  announcement_posted: "?tab=board",
};

/** `entries` are newest first, and run past the page size when there is a next page. */
export function toInboxPage(
  entries: InboxEntry[],
  unreadCount: number,
  language: Language,
): RouteOutput<"listNotifications"> {
  const items = entries
    .slice(0, LIMITS.notificationsPerPage)
    .map((entry) => toNotificationView(entry, language));
  return {
    items,
    unreadCount,
    nextCursor: entries.length > items.length ? (items.at(-1)?.id ?? null) : null,
  };
}

export function toNotificationView(entry: InboxEntry, language: Language): NotificationView {
  const { id, type, championshipId, matchId, isRead, createdAt } = entry;
  const suffix = matchId ? `/match/${matchId}` : (PATH_SUFFIXES[type] ?? "");
  return {
    id,
    type,
    championshipId,
    matchId,
    isRead,
    createdAt,
    // A rejected captain may not be allowed to see the championship.
    path: type === "team_rejected" ? "/" : `/championship/${championshipId}${suffix}`,
    ...renderNotification(entry, language),
  };
}
