import { pickSettings } from "@copaviva/core/championship";
import { isSameFormat } from "@copaviva/core/fixtures";
import { useState, type ReactElement } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import {
  getAdminHref,
  useChampionship,
  useCorrectionMutation,
  useRedrawConfirmation,
} from "@/championship";
import { FormBody, Screen, SubmitButton, TabStrip, useDiscardConfirmation } from "@/components/ui";
import { useI18n } from "@/i18n";
import { showToast } from "@/lib/toast";
import {
  findInvalidStep,
  SETTINGS_STEPS,
  useSettingsForm,
  type SettingsStep,
} from "../settingsForm";
import { StepFields, StepRuleError } from "./StepFields";

export function SettingsScreen(): ReactElement {
  const { t } = useI18n();
  const championship = useChampionship();
  const confirmRedraw = useRedrawConfirmation();
  const form = useSettingsForm(pickSettings(championship));
  const leaveScreen = useDiscardConfirmation(useFormState({ control: form.control }).isDirty);
  const [step, setStep] = useState<SettingsStep>("basics");
  const update = useCorrectionMutation("updateChampionship", () => {
    showToast(t("common.saved"));
    leaveScreen(getAdminHref(championship.id));
  });

  async function saveSettings(): Promise<void> {
    const invalidStep = await findInvalidStep(form, SETTINGS_STEPS);
    if (invalidStep) return setStep(invalidStep);
    const settings = form.getValues();
    const submitSettings = (): void =>
      update.submit({ championshipId: championship.id, ...settings });
    if (isSameFormat(championship, settings)) submitSettings();
    else confirmRedraw(submitSettings);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t("admin.settings")}
        footer={
          championship.viewer.canManage && (
            <>
              <StepRuleError step={step} />
              <SubmitButton
                mutation={update}
                label={t("common.save")}
                onPress={() => void saveSettings()}
              />
            </>
          )
        }
      >
        <TabStrip
          tabs={SETTINGS_STEPS}
          activeTab={step}
          getLabel={(tab) => t(`wizard.${tab}`)}
          onChange={setStep}
        />
        <FormBody key={step}>
          <StepFields step={step} hasStarted={championship.hasStarted} />
        </FormBody>
      </Screen>
    </FormProvider>
  );
}
