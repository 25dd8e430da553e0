import { playerInput, type PlayerInput } from "@copaviva/core/contract";
import { MODALITY_RULES } from "@copaviva/core/model";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useApiMutation, type MutationState } from "@/api";
import { useChampionship } from "@/championship";
import {
  Button,
  FormTextField,
  NumberField,
  Sheet,
  SubmitButton,
  ToggleRow,
} from "@/components/ui";
import { LOCALIZED_ISSUES, useI18n } from "@/i18n";

type Props = {
  player?: PlayerInput;
  mutation: MutationState;
  onSubmit: (player: PlayerInput) => void;
};

export function PlayerForm({ player, mutation, onSubmit }: Props): ReactElement {
  const { t } = useI18n();
  const { modality } = useChampionship();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(playerInput, LOCALIZED_ISSUES),
    defaultValues: player ?? { name: "", number: null, isGoalkeeper: false },
  });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("team.playerName")}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="number"
        render={({ field }) => (
          <NumberField
            label={t("team.shirtNumber")}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {MODALITY_RULES[modality].hasGoalkeepers && (
        <Controller
          control={control}
          name="isGoalkeeper"
          render={({ field }) => (
            <ToggleRow
              label={t("team.goalkeeper")}
              value={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <SubmitButton
        mutation={mutation}
        label={t("common.save")}
        onPress={handleSubmit((values) => onSubmit(values))}
      />
    </>
  );
}

export function AddPlayerButton({ teamId }: { teamId: string }): ReactElement {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const addPlayer = useApiMutation("addPlayer", { onSuccess: () => setIsOpen(false) });
  return (
    <>
      <Button
        isCompact
        needsConnection
        variant="dashed"
        icon="add"
        label={t("team.addPlayer")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("team.addPlayer")} onClose={() => setIsOpen(false)}>
        <PlayerForm
          mutation={addPlayer}
          onSubmit={(player) => addPlayer.submit({ teamId, ...player })}
        />
      </Sheet>
    </>
  );
}
