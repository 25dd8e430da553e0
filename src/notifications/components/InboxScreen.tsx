import type { NotificationView, RouteOutput } from "@copaviva/core/contract";
import { formatInstant } from "@copaviva/core/lib";
import type { NotificationType } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useApiAction, useApiMutation } from "@/api";
import {
  AppText,
  Card,
  EmptyMessage,
  Icon,
  IconButton,
  ListBody,
  QueryView,
  Screen,
  Spinner,
  type IconName,
} from "@/components/ui";
import { getDeviceTimeZone, useI18n } from "@/i18n";
import { openNotification, useFirstInboxPage, useInboxPages } from "../hooks";

const ICONS: Record<NotificationType, IconName> = {
  team_requested: "person-add",
  team_approved: "checkmark-circle",
  team_rejected: "close-circle",
  team_removed: "exit",
  result_reported: "help-circle",
  result_disputed: "flag",
  result_validated: "checkmark-done",
  result_reset: "refresh",
  report_reminder: "alarm",
  report_overdue: "alarm",
  fixtures_generated: "shuffle",
  match_rescheduled: "calendar",
  schedule_changed: "calendar",
  announcement_posted: "megaphone",
  championship_published: "trophy",
};

function NotificationCard({
  notification,
  onPress,
}: {
  notification: NotificationView;
  onPress: () => void;
}): ReactElement {
  const { t, language } = useI18n();
  const { type, title, body, isRead, createdAt } = notification;
  return (
    <Card className="flex-row items-center" onPress={onPress}>
      <Icon name={ICONS[type]} size={22} color={isRead ? "muted" : "action"} />
      <View className="flex-1 gap-0.5">
        <AppText variant={isRead ? "body" : "strong"}>{body}</AppText>
        <AppText variant="caption" color="muted">
          {title} · {formatInstant(createdAt, getDeviceTimeZone(), language)}
        </AppText>
      </View>
      {!isRead && (
        <View
          role="img"
          aria-label={t("inbox.unread")}
          className="h-2.5 w-2.5 rounded-full bg-action"
        />
      )}
    </Card>
  );
}

function InboxList({ firstPage }: { firstPage: RouteOutput<"listNotifications"> }): ReactElement {
  const { t } = useI18n();
  const { items, isLoadingMore, loadMore } = useInboxPages(firstPage);
  const markRead = useApiMutation("markNotificationsRead");
  function handlePress(notification: NotificationView): void {
    if (!notification.isRead) markRead.submit({ notificationId: notification.id });
    openNotification(notification);
  }
  return (
    <ListBody
      data={items}
      keyExtractor={(item) => String(item.id)}
      onEndReached={loadMore}
      footer={isLoadingMore && <Spinner />}
      renderItem={({ item }) => (
        <NotificationCard notification={item} onPress={() => handlePress(item)} />
      )}
      ListEmptyComponent={
        <EmptyMessage
          icon="notifications-outline"
          title={t("inbox.emptyTitle")}
          message={t("inbox.emptyMessage")}
        />
      }
    />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useI18n();
  const firstPage = useFirstInboxPage();
  const markAllRead = useApiAction("markNotificationsRead");
  const hasUnread = Boolean(firstPage.data?.unreadCount);
  return (
    <Screen
      title={t("inbox.title")}
      action={
        hasUnread && (
          <IconButton
            variant="translucent"
            icon="checkmark-done"
            label={t("inbox.markAllRead")}
            onPress={() => markAllRead.submit({})}
          />
        )
      }
    >
      <QueryView query={firstPage}>{(page) => <InboxList firstPage={page} />}</QueryView>
    </Screen>
  );
}
