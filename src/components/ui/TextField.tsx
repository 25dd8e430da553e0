import { clsx } from "clsx";
import type { ReactElement, ReactNode, Ref } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextInput, View, type TextInputProps } from "react-native";
import { useAnnouncement } from "@/lib/announcements";
import { fontStyles } from "@/theme";
import { AppText } from "./AppText";

type FieldProps = { label: string; hint?: string; error?: string };

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <AppText variant="tag" color="muted">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="negative">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={1.6}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        style={fontStyles.regular}
        className={clsx(
          "rounded-2xl border bg-field px-4 py-3 text-[16px] text-ink",
          inputProps.multiline ? "max-h-64 min-h-32" : "min-h-[52px]",
          error ? "border-negative" : "border-transparent",
        )}
        {...inputProps}
      />
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={registerInput}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function parseDigits(text: string): number | null {
  const digits = text.replace(/\D/g, "");
  return digits === "" ? null : Number(digits);
}

type NumberFieldProps = FieldProps & {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
};

/** An optional whole number of up to three digits. */
export function NumberField({ value, onChange, ...fieldProps }: NumberFieldProps): ReactElement {
  return (
    <TextField
      inputMode="numeric"
      maxLength={3}
      value={String(value ?? "")}
      onChangeText={(text) => onChange(parseDigits(text))}
      {...fieldProps}
    />
  );
}
