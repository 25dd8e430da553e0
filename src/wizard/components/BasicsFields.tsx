import type { Settings } from "@copaviva/core/contract";
import { MODALITY_NAMES } from "@copaviva/core/messages";
import { MODALITIES } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { CityField, TimeZoneField, type City } from "@/city";
import { ChipGroup, Field, FormTextField } from "@/components/ui";
import { useI18n } from "@/i18n";
import { useSetting } from "../settingsForm";

export function BasicsFields({ hasStarted }: { hasStarted: boolean }): ReactElement {
  const { t, language } = useI18n();
  const { control, setValue } = useFormContext<Settings>();
  const city = useController({ control, name: "city" });
  const modality = useSetting("modality");
  const timeZone = useSetting("timeZone");

  function handleCity(selected: City): void {
    setValue("lat", selected.lat);
    setValue("lng", selected.lng);
    timeZone.onChange(selected.timeZone);
    city.field.onChange(selected.name);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("wizard.name")}
        hint={t("wizard.nameHint")}
        autoCapitalize="words"
      />
      <CityField
        label={t("wizard.city")}
        value={city.field.value}
        error={city.fieldState.error?.message}
        onSelect={handleCity}
      />
      {city.field.value !== "" && <TimeZoneField {...timeZone} />}
      {!hasStarted && (
        <Field label={t("wizard.modality")}>
          <ChipGroup
            label={t("wizard.modality")}
            options={MODALITIES}
            getLabel={(option) => MODALITY_NAMES[option][language]}
            {...modality}
          />
        </Field>
      )}
    </>
  );
}
