import { formatInstant } from "@copaviva/core/lib";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ACCOUNT_SCOPE, useConnectionStatus, useOldestDataTime } from "@/api";
import { getDeviceTimeZone, useI18n } from "@/i18n";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

function SavedTime(): ReactElement | null {
  const { t, language } = useI18n();
  const { championshipId } = useLocalSearchParams<{ championshipId?: string }>();
  const savedAt = useOldestDataTime(championshipId ?? ACCOUNT_SCOPE);
  if (savedAt === null) return null;
  return (
    <AppText variant="caption" color="onAction">
      {t("connection.savedAt", { time: formatInstant(savedAt, getDeviceTimeZone(), language) })}
    </AppText>
  );
}

export function OfflineBanner(): ReactElement | null {
  const { t } = useI18n();
  const status = useConnectionStatus();
  if (status === "online") return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-5 mb-2 flex-row items-center gap-3 rounded-2xl bg-accent-300 px-3 py-2"
    >
      <Icon name="cloud-offline" color="onAction" />
      <View className="flex-1">
        <AppText variant="strong" color="onAction">
          {t(`connection.${status}`)}
        </AppText>
        <SavedTime />
      </View>
    </View>
  );
}
