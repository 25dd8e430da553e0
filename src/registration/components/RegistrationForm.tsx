import { ApiError, nameField, noteField, type InviteView } from "@copaviva/core/contract";
import { captureDomainError } from "@copaviva/core/messages";
import type { FormField } from "@copaviva/core/model";
import { parseFormAnswer } from "@copaviva/core/teams";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, type Control } from "react-hook-form";
import { z } from "zod";
import { getErrorMessage, useApiMutation, useCurrentUser } from "@/api";
import {
  ChipGroup,
  Field,
  FormCard,
  FormTextField,
  Notice,
  SubmitButton,
  useDiscardConfirmation,
} from "@/components/ui";
import { LOCALIZED_ISSUES, useI18n } from "@/i18n";

type Values = { name: string; formAnswers: Record<string, string> };

const INPUT_MODES = { text: "text", number: "decimal", phone: "tel" } as const;

function createSchema(fields: FormField[]): z.ZodType<Values, Values> {
  const createAnswerSchema = (field: FormField): z.ZodString =>
    noteField.superRefine((answer, context) => {
      const error = captureDomainError(() => parseFormAnswer(field, answer));
      if (error) context.addIssue(getErrorMessage(error));
    });
  return z.object({
    name: nameField,
    formAnswers: z.object(
      Object.fromEntries(fields.map((field) => [field.id, createAnswerSchema(field)])),
    ),
  });
}

type AnswerProps = { control: Control<Values>; field: FormField; label: string };

function ChoiceAnswer({ control, field, label }: AnswerProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: `formAnswers.${field.id}` });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup
        label={label}
        options={field.options}
        getLabel={(option) => option}
        value={value}
        onChange={(option) => onChange(option === value ? "" : option)}
      />
    </Field>
  );
}

export function RegistrationForm({
  championship,
  inviteCode,
}: {
  championship: Pick<InviteView, "id" | "formFields">;
  inviteCode?: string;
}): ReactElement {
  const { t } = useI18n();
  const captainName = useCurrentUser()?.displayName;
  const { id: championshipId, formFields } = championship;
  const registration = useApiMutation("registerTeam");
  const { control, formState, handleSubmit } = useForm<Values>({
    resolver: zodResolver(createSchema(formFields), LOCALIZED_ISSUES),
    defaultValues: {
      name: "",
      formAnswers: Object.fromEntries(formFields.map((field) => [field.id, ""])),
    },
  });
  const isNameTaken =
    registration.error instanceof ApiError && registration.error.body.code === "team_name_taken";
  useDiscardConfirmation(formState.isDirty);
  return (
    <FormCard>
      <FormTextField
        control={control}
        name="name"
        label={t("team.name")}
        hint={t("team.captainIs", { name: captainName })}
        autoCapitalize="words"
      />
      {formFields.map((field) => {
        const label = field.required ? field.label : t("common.optional", { label: field.label });
        if (field.type === "choice")
          return <ChoiceAnswer key={field.id} control={control} field={field} label={label} />;
        return (
          <FormTextField
            key={field.id}
            control={control}
            name={`formAnswers.${field.id}`}
            label={label}
            inputMode={INPUT_MODES[field.type]}
          />
        );
      })}
      {isNameTaken && <Notice message={t("registration.askForCaptainLink")} />}
      <SubmitButton
        mutation={registration}
        label={t("registration.sendRequest")}
        onPress={handleSubmit((values) =>
          registration.submit({ championshipId, inviteCode, ...values }),
        )}
      />
    </FormCard>
  );
}
