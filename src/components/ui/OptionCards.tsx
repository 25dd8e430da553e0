import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

type Props<Value> = {
  label: string;
  options: readonly Value[];
  getTitle: (option: Value) => string;
  getDescription: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => void;
};

/** A single choice among options that each need a sentence of explanation. */
export function OptionCards<Value extends string>({
  label,
  options,
  getTitle,
  getDescription,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={clsx(
            "flex-row items-center gap-3 rounded-2xl border p-3 active:opacity-70",
            option === value ? "border-action bg-tint" : "border-line bg-card",
          )}
        >
          <Icon
            name={option === value ? "radio-button-on" : "radio-button-off"}
            color={option === value ? "action" : "muted"}
          />
          <View className="flex-1">
            <AppText variant="strong">{getTitle(option)}</AppText>
            <AppText variant="caption" color="muted">
              {getDescription(option)}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
