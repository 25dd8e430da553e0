import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { Pressable } from "react-native";
import type { PaletteColor } from "@/theme";
import { Icon, type IconName } from "./Icon";

const VARIANTS = { translucent: "bg-white/10", filled: "bg-field", plain: "" };

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: PaletteColor;
  disabled?: boolean;
  children?: ReactNode;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color,
  disabled,
  children,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        VARIANTS[variant],
        disabled && "opacity-30",
      )}
    >
      <Icon name={icon} color={color} />
      {children}
    </Pressable>
  );
}
