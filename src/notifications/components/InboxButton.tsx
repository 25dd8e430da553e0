import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, IconButton } from "@/components/ui";
import { useI18n } from "@/i18n";
import { useFirstInboxPage } from "../hooks";

export function InboxButton(): ReactElement {
  const { t } = useI18n();
  const count = useFirstInboxPage().data?.unreadCount ?? 0;
  return (
    <IconButton
      variant="translucent"
      icon="notifications-outline"
      label={t("inbox.open", { count })}
      onPress={() => router.push("/notifications")}
    >
      {count > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-full bg-action px-1 py-px">
          <AppText variant="tag" color="onAction" allowFontScaling={false}>
            {count > 99 ? "99+" : count}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}
