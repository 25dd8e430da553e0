import type { ReactElement } from "react";
import { getErrorMessage } from "@/api";
import { FormCard, Notice } from "@/components/ui";
import { findRuleError, useSettingsValues, type SettingsStep } from "../settingsForm";
import { BasicsFields } from "./BasicsFields";
import { FormatFields } from "./FormatFields";
import { PointsFields } from "./PointsFields";
import { RegistrationFields } from "./RegistrationFields";

const FIELDS_BY_STEP = {
  basics: BasicsFields,
  format: FormatFields,
  points: PointsFields,
  registration: RegistrationFields,
};

export function StepFields({
  step,
  hasStarted = false,
}: {
  step: SettingsStep;
  hasStarted?: boolean;
}): ReactElement {
  const Fields = FIELDS_BY_STEP[step];
  return (
    <FormCard>
      <Fields hasStarted={hasStarted} />
    </FormCard>
  );
}

export function StepRuleError({ step }: { step: SettingsStep }): ReactElement | null {
  const error = findRuleError(step, useSettingsValues());
  return error && <Notice tint="negative" message={getErrorMessage(error)} />;
}
