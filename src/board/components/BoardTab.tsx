import type { AnnouncementView } from "@copaviva/core/contract";
import { formatInstant } from "@copaviva/core/lib";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useApiAction } from "@/api";
import { useChampionship, useChampionshipQuery } from "@/championship";
import {
  ActionMenu,
  AppText,
  Button,
  Card,
  EmptyMessage,
  ListBody,
  QueryView,
  requestConfirmation,
} from "@/components/ui";
import { useI18n } from "@/i18n";

function AnnouncementMenu({
  announcement: { id: announcementId, championshipId, title },
}: {
  announcement: AnnouncementView;
}): ReactElement {
  const { t } = useI18n();
  const deletion = useApiAction("deleteAnnouncement");
  const confirmDeletion = (): void =>
    requestConfirmation({
      title: t("board.delete"),
      message: t("board.deleteMessage", { title }),
      confirmLabel: t("common.deleteForever"),
      onConfirm: () => deletion.submit({ announcementId }),
    });
  return (
    <ActionMenu
      title={title}
      items={[
        {
          icon: "pencil",
          title: t("board.edit"),
          needsConnection: true,
          onPress: () =>
            router.push(
              `/championship/${championshipId}/admin/announcement?announcementId=${announcementId}`,
            ),
        },
        {
          icon: "trash-outline",
          title: t("board.delete"),
          needsConnection: true,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}

function AnnouncementCard({ announcement }: { announcement: AnnouncementView }): ReactElement {
  const { t, language } = useI18n();
  const { timeZone, viewer } = useChampionship();
  return (
    <Card>
      <View className="flex-row items-start">
        <View className="flex-1">
          <AppText variant="header">{announcement.title}</AppText>
          <AppText variant="caption" color="muted">
            {formatInstant(announcement.createdAt, timeZone, language)}
            {announcement.editedAt !== null && ` · ${t("board.edited")}`}
          </AppText>
        </View>
        {viewer.canManage && <AnnouncementMenu announcement={announcement} />}
      </View>
      <AppText selectable>{announcement.body}</AppText>
    </Card>
  );
}

export function BoardTab(): ReactElement {
  const { t } = useI18n();
  const { id, viewer } = useChampionship();
  return (
    <QueryView query={useChampionshipQuery("listAnnouncements")}>
      {({ items }) => (
        <ListBody
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <AnnouncementCard announcement={item} />}
          header={
            viewer.canManage && (
              <Button
                needsConnection
                variant="dashed"
                icon="add"
                label={t("board.compose")}
                onPress={() => router.push(`/championship/${id}/admin/announcement`)}
              />
            )
          }
          ListEmptyComponent={
            <EmptyMessage
              icon="megaphone-outline"
              title={t("board.emptyTitle")}
              message={t(viewer.canManage ? "board.audience" : "board.emptyMessage")}
            />
          }
        />
      )}
    </QueryView>
  );
}
