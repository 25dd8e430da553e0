import { DEFAULT_SETTINGS } from "@copaviva/core/championship";
import type { Settings } from "@copaviva/core/contract";
import { router } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { View } from "react-native";
import { useApiMutation, useDraft, type Draft } from "@/api";
import { getAdminHref } from "@/championship";
import {
  Button,
  FormBody,
  IconButton,
  ProgressBar,
  requestConfirmation,
  Screen,
  SubmitButton,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { createId } from "@/lib/createId";
import { useHardwareBack } from "@/lib/navigation";
import { findInvalidStep, SETTINGS_STEPS, useSettingsForm } from "../settingsForm";
import { SettingsReview } from "./SettingsReview";
import { StepFields, StepRuleError } from "./StepFields";

/** The id is part of the draft, so that sending it again after a restart creates nothing twice. */
type WizardDraft = { id: string; settings: Settings };

const REVIEW_INDEX = SETTINGS_STEPS.length;
const BLANK_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  name: "",
  city: "",
  lat: 0,
  lng: 0,
  timeZone: "UTC",
};

function Wizard({
  draft,
  onRestart,
}: {
  draft: Draft<WizardDraft>;
  onRestart: () => void;
}): ReactElement {
  const { t } = useI18n();
  const form = useSettingsForm(draft.value?.settings ?? BLANK_SETTINGS);
  const [stepIndex, setStepIndex] = useState(0);
  const step = SETTINGS_STEPS[stepIndex];
  const goToPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(goToPreviousStep);

  const saveDraft = useEffectEvent((settings: Settings) => {
    if (JSON.stringify(settings) !== JSON.stringify(draft.value?.settings))
      draft.save({ id: createId(), settings: structuredClone(settings) });
  });
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [form],
  );

  const createChampionship = useApiMutation("createChampionship", {
    onSuccess({ id }) {
      draft.discard();
      router.replace(getAdminHref(id));
    },
  });

  async function advanceTo(targetIndex: number): Promise<void> {
    const invalidStep = await findInvalidStep(form, SETTINGS_STEPS.slice(0, targetIndex));
    setStepIndex(invalidStep ? SETTINGS_STEPS.indexOf(invalidStep) : targetIndex);
  }

  const confirmRestart = (): void =>
    requestConfirmation({
      title: t("wizard.restart"),
      message: t("wizard.restartMessage"),
      confirmLabel: t("common.discard"),
      onConfirm: onRestart,
    });
  const progressLabel = t("common.step", { current: stepIndex + 1, total: REVIEW_INDEX + 1 });
  const footer = step ? (
    <>
      <StepRuleError step={step} />
      <View className="flex-row gap-2">
        {stepIndex < REVIEW_INDEX - 1 && (
          <Button
            className="flex-1"
            variant="secondary"
            label={t("wizard.skipToReview")}
            onPress={() => void advanceTo(REVIEW_INDEX)}
          />
        )}
        <Button
          className="flex-1"
          label={t("common.next")}
          onPress={() => void advanceTo(stepIndex + 1)}
        />
      </View>
    </>
  ) : (
    <SubmitButton
      mutation={createChampionship}
      label={t("home.create")}
      onPress={() => createChampionship.submit({ ...form.getValues(), id: draft.value?.id })}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t("wizard.title")}
        subtitle={`${progressLabel} · ${t(`wizard.${step ?? "review"}`)}`}
        onBack={goToPreviousStep}
        footer={footer}
        action={
          draft.value && (
            <IconButton
              variant="translucent"
              icon="trash-outline"
              label={t("wizard.restart")}
              onPress={confirmRestart}
            />
          )
        }
      >
        <View className="px-5">
          <ProgressBar label={progressLabel} fraction={(stepIndex + 1) / (REVIEW_INDEX + 1)} />
        </View>
        <FormBody key={stepIndex}>
          {step ? (
            <StepFields step={step} />
          ) : (
            <SettingsReview
              onEdit={(editedStep) => setStepIndex(SETTINGS_STEPS.indexOf(editedStep))}
            />
          )}
        </FormBody>
      </Screen>
    </FormProvider>
  );
}

export function WizardScreen(): ReactElement | null {
  const draft = useDraft<WizardDraft>("wizard");
  const [restartCount, setRestartCount] = useState(0);
  function restartWizard(): void {
    draft.discard();
    setRestartCount(restartCount + 1);
  }
  return draft.value === undefined ? null : (
    <Wizard key={restartCount} draft={draft} onRestart={restartWizard} />
  );
}
