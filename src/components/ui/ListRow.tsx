import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useConnectionStatus } from "@/api";
import { useI18n } from "@/i18n";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export type ListRowProps = {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron, inside the pressable area. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  needsConnection?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  accessory,
  onPress,
  isDestructive,
  needsConnection,
}: ListRowProps): ReactElement {
  const { t } = useI18n();
  const lacksConnection = useConnectionStatus() !== "online" && needsConnection;
  const caption = lacksConnection ? t("connection.required") : subtitle;
  const titleColor = isDestructive ? "negative" : "ink";
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 py-2">
      {icon ? (
        <Icon name={icon} size={22} color={isDestructive ? "negative" : "action"} />
      ) : (
        leading
      )}
      <View className="flex-1">
        <AppText variant="strong" color={lacksConnection ? "muted" : titleColor}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        ) : null}
      </View>
      {trailing ??
        (onPress && !accessory && <Icon name="chevron-forward" size={18} color="muted" />)}
    </View>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          disabled={lacksConnection}
          onPress={() => onPress()}
          className="flex-1 active:opacity-60"
        >
          {content}
        </Pressable>
      ) : (
        <View className="flex-1">{content}</View>
      )}
      {accessory}
    </View>
  );
}
