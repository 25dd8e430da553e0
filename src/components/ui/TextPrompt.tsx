import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { MutationState } from "@/api";
import { LOCALIZED_ISSUES } from "@/i18n";
import { Button, type ButtonProps } from "./Button";
import { MutationError } from "./Notice";
import { FormTextField, type TextFieldProps } from "./TextField";

/** The end of every form: the failure, if any, above the button that sends it. */
export function SubmitButton({
  mutation,
  ...buttonProps
}: ButtonProps & { mutation?: MutationState }): ReactElement {
  return (
    <>
      {mutation && <MutationError mutation={mutation} />}
      <Button needsConnection isLoading={mutation?.isPending} {...buttonProps} />
    </>
  );
}

type Props = TextFieldProps & {
  schema: z.ZodType<string, string>;
  initialValue?: string;
  submitLabel: string;
  mutation?: MutationState;
  onSubmit: (text: string) => void;
};

/** A form with a single text field. */
export function TextPrompt({
  schema,
  initialValue = "",
  submitLabel,
  mutation,
  onSubmit,
  ...fieldProps
}: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema }), LOCALIZED_ISSUES),
    defaultValues: { text: initialValue },
  });
  const submitForm = (): void => void handleSubmit(({ text }) => onSubmit(text))();
  return (
    <>
      <FormTextField
        control={control}
        name="text"
        onSubmitEditing={fieldProps.multiline ? undefined : submitForm}
        {...fieldProps}
      />
      <SubmitButton mutation={mutation} label={submitLabel} onPress={submitForm} />
    </>
  );
}
