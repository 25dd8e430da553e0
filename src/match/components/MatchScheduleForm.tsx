import { dateField, type MatchSummary } from "@copaviva/core/contract";
import { toInstant, toLocalDateTime } from "@copaviva/core/lib";
import { TERMS } from "@copaviva/core/messages";
import { LIMITS } from "@copaviva/core/model";
import { findClashes } from "@copaviva/core/schedule";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useApiMutation } from "@/api";
import { formatMatchName, useChampionship, useChampionshipQuery } from "@/championship";
import { AppText, Button, DateTimeField, Notice, SubmitButton, TextField } from "@/components/ui";
import { useI18n } from "@/i18n";

export function MatchScheduleForm({
  match,
  onSaved,
}: {
  match: MatchSummary;
  onSaved: () => void;
}): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const { timeZone, matchMinutes } = championship;
  const matches = useChampionshipQuery("listMatches").data?.items ?? [];
  const [local, setLocal] = useState(
    match.scheduledAt ? toLocalDateTime(match.scheduledAt, timeZone) : { date: "", time: "" },
  );
  const [venue, setVenue] = useState(match.venue ?? "");
  const update = useApiMutation("updateMatch", { onSuccess: onSaved });

  const scheduledAt =
    dateField.safeParse(local.date).success && local.time ? toInstant(local, timeZone) : null;
  const isIncomplete = scheduledAt === null && (local.date !== "" || local.time !== "");
  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-[3]">
          <DateTimeField
            mode="date"
            label={TERMS.date[language]}
            value={local.date}
            onChange={(date) => setLocal({ ...local, date })}
          />
        </View>
        <View className="flex-[2]">
          <DateTimeField
            mode="time"
            label={TERMS.time[language]}
            value={local.time}
            onChange={(time) => setLocal({ ...local, time })}
          />
        </View>
      </View>
      <AppText variant="caption" color="muted">
        {isIncomplete
          ? t("match.needsDateAndTime")
          : t("match.timeZoneHint", { timeZone: timeZone.replace(/_/g, " ") })}
      </AppText>
      <TextField
        label={TERMS.venue[language]}
        maxLength={LIMITS.titleLength}
        value={venue}
        onChangeText={setVenue}
      />
      {findClashes(matches, { ...match, scheduledAt, venue }, matchMinutes).map((clash) => (
        <Notice
          key={clash.match.id}
          icon="warning"
          message={t(`match.${clash.cause}Clash`, {
            match: formatMatchName(championship, clash.match, language),
          })}
        />
      ))}
      <SubmitButton
        mutation={update}
        label={t("common.save")}
        disabled={isIncomplete}
        onPress={() => update.submit({ matchId: match.id, scheduledAt, venue })}
      />
      {(local.date !== "" || local.time !== "") && (
        <Button
          isCompact
          variant="ghost"
          label={t("match.clearDate")}
          onPress={() => setLocal({ date: "", time: "" })}
        />
      )}
    </>
  );
}
