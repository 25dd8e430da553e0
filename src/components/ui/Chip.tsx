import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { triggerHaptic } from "@/lib/haptics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: "radio" | "checkbox" | "button";
  icon?: IconName;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = "button",
  icon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const color = isSelected ? "onAction" : "ink";
  function handlePress(): void {
    triggerHaptic();
    onPress();
  }
  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      className={clsx(
        "min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4 active:opacity-70",
        isSelected ? "bg-action" : "bg-field",
      )}
    >
      <AppText variant="strong" color={color} className="shrink">
        {label}
      </AppText>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Pressable>
  );
}

type ChipGroupProps<Value> = {
  label: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: NoInfer<Value> | undefined;
  onChange: (option: NoInfer<Value>) => void;
  /** One scrolling line that runs into the screen's gutters, instead of wrapping. */
  isScrollable?: boolean;
};

export function ChipGroup<Value>({
  label,
  options,
  getLabel,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx("flex-row gap-2", isScrollable ? "px-5" : "flex-wrap")}
    >
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
