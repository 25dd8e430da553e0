import { useState, type ReactElement, type ReactNode } from "react";
import { TextInput, View } from "react-native";
import { useI18n } from "@/i18n";
import { triggerHaptic } from "@/lib/haptics";
import { fontStyles } from "@/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { parseDigits } from "./TextField";

type Props = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  leading?: ReactNode;
  accessibilityLabel?: string;
};

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max,
  leading,
  accessibilityLabel = label,
}: Props): ReactElement {
  const { t } = useI18n();
  // While typing, the field may be empty or below `min` on its way to a valid number.
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleStep(step: number): void {
    triggerHaptic();
    setTypedText(null);
    onChange(value + step);
  }

  function handleText(text: string): void {
    const typedValue = parseDigits(text);
    setTypedText(typedValue === null ? "" : String(Math.min(max, typedValue)));
    onChange(Math.min(max, Math.max(min, typedValue ?? min)));
  }

  return (
    <View className="flex-row items-center gap-2">
      {leading}
      <AppText variant="strong" className="flex-1">
        {label}
      </AppText>
      <View className="flex-row items-center">
        <IconButton
          variant="filled"
          icon="remove"
          label={t("common.decrease", { name: accessibilityLabel })}
          disabled={value <= min}
          onPress={() => handleStep(-1)}
        />
        <TextInput
          aria-label={accessibilityLabel}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={typedText ?? String(value)}
          onChangeText={handleText}
          onBlur={() => setTypedText(null)}
          className="h-11 w-12 p-0 text-[22px] text-ink"
          style={{ ...fontStyles.bold, textAlign: "center" }}
        />
        <IconButton
          variant="filled"
          icon="add"
          label={t("common.increase", { name: accessibilityLabel })}
          disabled={value >= max}
          onPress={() => handleStep(1)}
        />
      </View>
    </View>
  );
}
