import { adjustmentInput } from "@copaviva/core/contract";
import { formatSigned, TERMS } from "@copaviva/core/messages";
import { LIMITS } from "@copaviva/core/model";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import {
  findTeam,
  useChampionship,
  useChampionshipQuery,
  useCorrectionMutation,
} from "@/championship";
import {
  AppText,
  ChipGroup,
  Field,
  FormBody,
  FormCard,
  FormTextField,
  IconButton,
  ListRow,
  MutationError,
  QueryView,
  RowGroup,
  Screen,
  Stepper,
  SubmitButton,
  useDiscardConfirmation,
} from "@/components/ui";
import { LOCALIZED_ISSUES, useI18n } from "@/i18n";
import { showToast } from "@/lib/toast";

function AdjustmentForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const [teamId, setTeamId] = useState<string>();
  const [isTeamMissing, setIsTeamMissing] = useState(false);
  const [sign, setSign] = useState(-1);
  const [amount, setAmount] = useState(1);
  const addition = useCorrectionMutation("addAdjustment", onSaved);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(adjustmentInput.pick({ reason: true }), LOCALIZED_ISSUES),
    defaultValues: { reason: "" },
  });
  useDiscardConfirmation(formState.isDirty);

  function submitAdjustment({ reason }: { reason: string }): void {
    if (teamId)
      addition.submit({ championshipId: championship.id, teamId, points: sign * amount, reason });
    else setIsTeamMissing(true);
  }

  return (
    <FormCard>
      <Field
        label={TERMS.team[language]}
        error={isTeamMissing && !teamId ? t("admin.chooseTeam") : undefined}
      >
        <ChipGroup
          label={TERMS.team[language]}
          options={championship.teams.map(({ id }) => id)}
          getLabel={(id) => findTeam(championship, id)?.name ?? ""}
          value={teamId}
          onChange={setTeamId}
        />
      </Field>
      <Field label={t("admin.adjustment")}>
        <ChipGroup
          label={t("admin.adjustment")}
          options={[-1, 1]}
          getLabel={(option) => t(option < 0 ? "admin.deduct" : "admin.award")}
          value={sign}
          onChange={setSign}
        />
        <Stepper
          label={TERMS.points[language]}
          min={1}
          max={LIMITS.points}
          value={amount}
          onChange={setAmount}
        />
      </Field>
      <FormTextField
        control={control}
        name="reason"
        label={t("admin.reason")}
        hint={t("admin.reasonHint")}
      />
      <SubmitButton
        mutation={addition}
        label={t("common.save")}
        onPress={handleSubmit(submitAdjustment)}
      />
    </FormCard>
  );
}

export function AdjustmentsScreen(): ReactElement {
  const { t } = useI18n();
  const championship = useChampionship();
  const { canManage } = championship.viewer;
  const [savedCount, setSavedCount] = useState(0);
  const removal = useCorrectionMutation("removeAdjustment");

  function handleSaved(): void {
    showToast(t("common.saved"));
    setSavedCount(savedCount + 1);
  }

  return (
    <Screen title={t("admin.adjustments")}>
      <QueryView query={useChampionshipQuery("getStandings")}>
        {({ adjustments }) => (
          <FormBody key={savedCount}>
            <MutationError mutation={removal} />
            {adjustments.length === 0 ? (
              <AppText color="muted">{t("admin.noAdjustments")}</AppText>
            ) : (
              <RowGroup>
                {adjustments.map(({ id, teamId, points, reason }) => (
                  <ListRow
                    key={id}
                    title={findTeam(championship, teamId)?.name ?? ""}
                    subtitle={reason}
                    leading={
                      <AppText variant="header" color="action">
                        {formatSigned(points)}
                      </AppText>
                    }
                    accessory={
                      canManage && (
                        <IconButton
                          icon="trash-outline"
                          color="negative"
                          label={t("common.removeItem", { name: reason })}
                          onPress={() => removal.submit({ adjustmentId: id })}
                        />
                      )
                    }
                  />
                ))}
              </RowGroup>
            )}
            {canManage && <AdjustmentForm onSaved={handleSaved} />}
          </FormBody>
        )}
      </QueryView>
    </Screen>
  );
}
