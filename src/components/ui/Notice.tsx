import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { getErrorMessage, isRetryable, type MutationState } from "@/api";
import { useI18n } from "@/i18n";
import { useAnnouncement } from "@/lib/announcements";
import { AppText } from "./AppText";
import { TINTS, type Tint } from "./Badge";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

const DEFAULT_ICONS: Record<Tint, IconName> = {
  neutral: "information-circle",
  action: "information-circle",
  positive: "checkmark-circle",
  negative: "alert-circle",
};

type Props = { message: string; tint?: Tint; icon?: IconName; children?: ReactNode };

export function Notice({
  message,
  tint = "action",
  icon = DEFAULT_ICONS[tint],
  children,
}: Props): ReactElement {
  useAnnouncement(tint === "negative" ? message : undefined);
  return (
    <View
      role={tint === "negative" ? "alert" : "status"}
      aria-live="polite"
      className={clsx("gap-3 rounded-2xl p-3", TINTS[tint].className)}
    >
      <View className="flex-row gap-2">
        <Icon name={icon} color={TINTS[tint].color} />
        <AppText className="flex-1">{message}</AppText>
      </View>
      {children}
    </View>
  );
}

export function MutationError({
  mutation: { error, retry },
}: {
  mutation: MutationState;
}): ReactElement | null {
  const { t } = useI18n();
  if (!error) return null;
  return (
    <Notice tint="negative" message={getErrorMessage(error)}>
      {isRetryable(error) && (
        <Button isCompact variant="secondary" label={t("common.retry")} onPress={retry} />
      )}
    </Notice>
  );
}
