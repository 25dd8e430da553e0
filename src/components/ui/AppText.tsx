import { clsx } from "clsx";
import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { fontStyles } from "@/theme";

const VARIANTS = {
  wordmark: { font: fontStyles.wordmark, className: "text-[26px] leading-[46px]" },
  score: { font: fontStyles.bold, className: "text-[40px] leading-[52px]" },
  title: { font: fontStyles.bold, className: "text-[26px] leading-[34px]" },
  figure: { font: fontStyles.bold, className: "text-[24px] leading-[32px]" },
  header: { font: fontStyles.bold, className: "text-[18px] leading-[24px]" },
  button: { font: fontStyles.semibold, className: "text-[16px] leading-[22px]" },
  strong: { font: fontStyles.semibold, className: "text-[14px] leading-[20px]" },
  body: { font: fontStyles.regular, className: "text-[14px] leading-[20px]" },
  caption: { font: fontStyles.regular, className: "text-[12px] leading-[17px]" },
  tag: { font: fontStyles.bold, className: "text-[12px] leading-[17px]" },
  label: {
    font: fontStyles.bold,
    className: "text-[12px] uppercase leading-[17px] tracking-[1.2px]",
  },
};

const COLOR_CLASSES = {
  ink: "text-ink",
  muted: "text-muted",
  action: "text-action",
  onAction: "text-onAction",
  positive: "text-positive",
  negative: "text-negative",
};

export type TextColor = keyof typeof COLOR_CLASSES;

type Props = TextProps & { variant?: keyof typeof VARIANTS; color?: TextColor };

/** Open Sans has tabular figures by default, so numbers align in columns. */
export function AppText({
  variant = "body",
  color = "ink",
  className,
  style,
  ...textProps
}: Props): ReactElement {
  const { font, className: variantClassName } = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      className={clsx(variantClassName, COLOR_CLASSES[color], className)}
      // Not an array: NativeWind for the web appends to it, so a memoized one keeps old classes.
      style={StyleSheet.flatten([font, style])}
      {...textProps}
    />
  );
}
