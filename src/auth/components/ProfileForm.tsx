import { profileInput, type UserView } from "@copaviva/core/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { updateSessionUser, useApiMutation } from "@/api";
import { CityField, type City } from "@/city";
import { Button, FormTextField, SubmitButton } from "@/components/ui";
import { LOCALIZED_ISSUES, useI18n } from "@/i18n";

const schema = profileInput.pick({ displayName: true, city: true, lat: true, lng: true });

type Props = { user: UserView; submitLabel: string; onSaved?: () => void };

export function ProfileForm({ user, submitLabel, onSaved }: Props): ReactElement {
  const { t } = useI18n();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema, LOCALIZED_ISSUES),
    defaultValues: user,
  });
  const cityName = useWatch({ control, name: "city" });
  const updateMe = useApiMutation("updateMe", {
    onSuccess(updatedUser) {
      updateSessionUser(updatedUser);
      onSaved?.();
    },
  });

  function setCity(city: City | null): void {
    setValue("city", city?.name ?? null);
    setValue("lat", city?.lat ?? null);
    setValue("lng", city?.lng ?? null);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t("auth.displayName")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CityField label={t("auth.optionalCity")} value={cityName} onSelect={setCity} />
      {cityName !== null && (
        <Button
          isCompact
          variant="ghost"
          label={t("auth.removeCity")}
          onPress={() => setCity(null)}
        />
      )}
      <SubmitButton
        mutation={updateMe}
        label={submitLabel}
        onPress={handleSubmit((profile) => updateMe.submit(profile))}
      />
    </>
  );
}
