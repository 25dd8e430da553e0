import { formatDate } from "@copaviva/core/lib";
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { useI18n } from "@/i18n";
import { fontStyles } from "@/theme";
import { Button } from "./Button";
import { Field } from "./TextField";

const VALUE_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

/** `value` is a wall-clock date or time with no zone, or empty. */
type Props = {
  label: string;
  mode: keyof typeof VALUE_FORMATS;
  value: string;
  onChange: (value: string) => void;
  error?: string;
};

function BrowserPicker({ label, mode, value, onChange }: Props): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className="min-h-[52px] w-full min-w-0 rounded-2xl bg-field px-4 text-[16px] text-ink"
      style={{ fontFamily: fontStyles.regular.fontFamily }}
    />
  );
}

function NativePicker({ label, mode, value, onChange }: Props): ReactElement {
  const { t, language } = useI18n();
  // The pickers work in the device's zone, so the wall-clock value is parsed and formatted there too.
  const pickerValue = dayjs(
    mode === "date" ? value || undefined : `${dayjs().year()}-01-01T${value || "12:00"}`,
  ).toDate();

  function handleChange(event: DateTimePickerEvent, date?: Date): void {
    if (event.type === "set") onChange(dayjs(date).format(VALUE_FORMATS[mode]));
  }

  function openPicker(): void {
    if (Platform.OS === "android")
      DateTimePickerAndroid.open({
        mode,
        value: pickerValue,
        is24Hour: true,
        onChange: handleChange,
      });
    else onChange(dayjs(pickerValue).format(VALUE_FORMATS[mode]));
  }

  if (Platform.OS === "ios" && value) {
    return (
      <View className="min-h-[52px] items-start justify-center">
        <DateTimePicker
          accessibilityLabel={label}
          mode={mode}
          display="compact"
          themeVariant="light"
          locale={language}
          value={pickerValue}
          onChange={handleChange}
        />
      </View>
    );
  }
  const valueText =
    (value && mode === "date" ? formatDate(value, language, "dayWithYear") : value) ||
    t("common.choose");
  return (
    <Button
      variant="secondary"
      icon={mode === "date" ? "calendar-outline" : "time-outline"}
      label={valueText}
      accessibilityLabel={`${label}: ${valueText}`}
      onPress={openPicker}
    />
  );
}

export function DateTimeField(props: Props): ReactElement {
  return (
    <Field label={props.label} error={props.error}>
      {Platform.OS === "web" ? <BrowserPicker {...props} /> : <NativePicker {...props} />}
    </Field>
  );
}
