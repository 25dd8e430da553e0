import type { Settings } from "@copaviva/core/contract";
import {
  FORM_FIELD_TYPES,
  LIMITS,
  REGISTRATION_MODES,
  type RegistrationMode,
} from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import { useController, useFieldArray, useFormContext } from "react-hook-form";
import { View } from "react-native";
import {
  AppText,
  Button,
  ChipGroup,
  Field,
  FormTextField,
  IconButton,
  OptionCards,
  TextField,
  ToggleRow,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { useSetting } from "../settingsForm";

function OptionsField({ index }: { index: number }): ReactElement {
  const { t } = useI18n();
  const { field, fieldState } = useController<Settings, `formFields.${number}.options`>({
    name: `formFields.${index}.options`,
  });
  const [text, setText] = useState(field.value?.join("\n") ?? "");
  function handleText(nextText: string): void {
    setText(nextText);
    field.onChange(nextText.split("\n").filter((line) => line.trim()));
  }
  const error = fieldState.invalid
    ? t("wizard.optionsError", { limit: LIMITS.optionsPerField, length: LIMITS.titleLength })
    : undefined;
  return (
    <TextField
      multiline
      label={t("wizard.options")}
      value={text}
      onChangeText={handleText}
      error={error}
    />
  );
}

function QuestionEditor({
  index,
  onMoveUp,
  onRemove,
}: {
  index: number;
  onMoveUp: () => void;
  onRemove: () => void;
}): ReactElement {
  const { t } = useI18n();
  const { control } = useFormContext<Settings>();
  const type = useController({ control, name: `formFields.${index}.type` }).field;
  const required = useController({ control, name: `formFields.${index}.required` }).field;
  const name = t("wizard.question", { number: index + 1 });
  return (
    <View testID="question" className="gap-3 rounded-2xl border border-line p-3">
      <FormTextField control={control} name={`formFields.${index}.label`} label={name} />
      <ChipGroup
        label={t("wizard.answerType")}
        options={FORM_FIELD_TYPES}
        getLabel={(option) => t(`wizard.${option}Field`)}
        value={type.value}
        onChange={type.onChange}
      />
      {type.value === "choice" && <OptionsField index={index} />}
      <View className="flex-row items-center gap-1">
        <View className="mr-3 flex-1">
          <ToggleRow
            label={t("wizard.required")}
            value={required.value}
            onChange={required.onChange}
          />
        </View>
        <IconButton
          icon="arrow-up"
          color="muted"
          label={t("common.moveUp", { name })}
          disabled={index === 0}
          onPress={onMoveUp}
        />
        <IconButton
          icon="trash-outline"
          color="negative"
          label={t("common.removeItem", { name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

export function RegistrationFields(): ReactElement {
  const { t } = useI18n();
  const registration = useSetting("registration");
  const membersOnly = useSetting("membersOnly");
  // The default key name, "id", would overwrite the ids that stored answers refer to.
  const { fields, append, remove, swap } = useFieldArray<Settings, "formFields", "key">({
    name: "formFields",
    keyName: "key",
  });

  function handleMode(mode: RegistrationMode): void {
    registration.onChange(mode);
    if (mode === "open") membersOnly.onChange(false);
  }

  return (
    <>
      <OptionCards
        label={t("wizard.registration")}
        options={REGISTRATION_MODES}
        getTitle={(mode) => t(`wizard.${mode}Mode`)}
        getDescription={(mode) => t(`wizard.${mode}Hint`)}
        value={registration.value}
        onChange={handleMode}
      />
      {registration.value === "invite" && (
        <ToggleRow
          label={t("wizard.membersOnly")}
          hint={t("wizard.membersOnlyHint")}
          {...membersOnly}
        />
      )}
      <Field label={t("wizard.form")}>
        <AppText variant="caption" color="muted">
          {t("wizard.formHint")}
        </AppText>
        {fields.map((field, index) => (
          <QuestionEditor
            key={field.key}
            index={index}
            onMoveUp={() => swap(index, index - 1)}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < LIMITS.formFields && (
          <Button
            variant="dashed"
            icon="add"
            label={t("wizard.addQuestion")}
            onPress={() => append({ label: "", type: "text", options: [], required: false })}
          />
        )}
      </Field>
    </>
  );
}
