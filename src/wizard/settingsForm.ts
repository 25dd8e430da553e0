import { validatePoints } from "@copaviva/core/championship";
import { settingsInput, type Settings } from "@copaviva/core/contract";
import { validateFormat } from "@copaviva/core/fixtures";
import { captureDomainError, type DomainError } from "@copaviva/core/messages";
import { zodResolver } from "@hookform/resolvers/zod";
import {
  useController,
  useForm,
  useFormContext,
  useWatch,
  type FieldPathValue,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { LOCALIZED_ISSUES } from "@/i18n";

export const SETTINGS_STEPS = ["basics", "format", "points", "registration"] as const;

export type SettingsStep = (typeof SETTINGS_STEPS)[number];

/** The fields that can be typed wrongly. The other controls only produce valid values. */
const TYPED_FIELDS: Record<SettingsStep, (keyof Settings)[]> = {
  basics: ["name", "city"],
  format: [],
  points: [],
  registration: ["formFields"],
};

export function useSettingsForm(settings: Settings): UseFormReturn<Settings> {
  // The group options always have values, ready for a switch of format. The server drops unused ones.
  const defaultValues = {
    ...settings,
    groupCount: settings.groupCount ?? 2,
    advancePerGroup: settings.advancePerGroup ?? 2,
  };
  return useForm<Settings>({
    resolver: zodResolver(settingsInput as z.ZodType<Settings, Settings>, LOCALIZED_ISSUES),
    defaultValues,
    mode: "onChange",
  });
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): { value: FieldPathValue<Settings, Name>; onChange: (value: Settings[Name]) => void } {
  const { value, onChange } = useController<Settings, Name>({ name }).field;
  return { value, onChange };
}

export function useSettingsValues(): Settings {
  const { control } = useFormContext<Settings>();
  return useWatch({ control, compute: (values: Settings) => values });
}

/** Rules that span several fields of a step. */
export function findRuleError(step: SettingsStep, settings: Settings): DomainError | null {
  return captureDomainError(() => {
    if (step === "format") validateFormat(settings);
    if (step === "points") validatePoints(settings);
  });
}

/** Also displays the errors of the step that it returns. */
export async function findInvalidStep(
  form: UseFormReturn<Settings>,
  steps: readonly SettingsStep[],
): Promise<SettingsStep | null> {
  for (const step of steps) {
    const areFieldsValid =
      TYPED_FIELDS[step].length === 0 || (await form.trigger(TYPED_FIELDS[step]));
    if (!areFieldsValid || findRuleError(step, form.getValues())) return step;
  }
  return null;
}
