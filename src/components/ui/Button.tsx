import { clsx } from "clsx";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { useConnectionStatus } from "@/api";
import { useI18n } from "@/i18n";
import { usePalette } from "@/theme";
import { AppText, type TextColor } from "./AppText";
import { Icon, type IconName } from "./Icon";

const VARIANTS = {
  primary: { className: "bg-action", color: "onAction" },
  secondary: { className: "border border-line bg-field", color: "ink" },
  danger: { className: "bg-negativeTint", color: "negative" },
  ghost: { className: "", color: "action" },
  dashed: { className: "border border-dashed border-muted", color: "action" },
} satisfies Record<string, { className: string; color: TextColor }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline, and says so. */
  needsConnection?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isLoading,
  disabled,
  needsConnection,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const { t } = useI18n();
  const palette = usePalette();
  const lacksConnection = useConnectionStatus() !== "online" && needsConnection;
  const isUnavailable = disabled || lacksConnection;
  const color = isUnavailable ? "muted" : VARIANTS[variant].color;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-button py-1 active:opacity-70",
        isCompact ? "min-h-11 px-3" : "min-h-14 px-4",
        isUnavailable && variant !== "ghost" ? "bg-field" : VARIANTS[variant].className,
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <View className="shrink items-center">
        <AppText variant={isCompact ? "strong" : "button"} color={color} className="text-center">
          {label}
        </AppText>
        {lacksConnection && (
          <AppText variant="caption" color="muted" className="text-center">
            {t("connection.required")}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
