import { dateField } from "@copaviva/core/contract";
import { addDays, toLocalDateTime } from "@copaviva/core/lib";
import { findClashes, listPostponedMatches, type Round } from "@copaviva/core/schedule";
import { useState, type ReactElement } from "react";
import { useApiMutation } from "@/api";
import { useChampionship, useChampionshipQuery } from "@/championship";
import { Button, DateTimeField, Notice, Sheet, SubmitButton, ToggleRow } from "@/components/ui";
import { useI18n } from "@/i18n";

function PostponeForm({
  round,
  firstKickOff,
  onDone,
}: {
  round: number;
  firstKickOff: string;
  onDone: () => void;
}): ReactElement {
  const { t } = useI18n();
  const { id: championshipId, timeZone, matchMinutes } = useChampionship();
  const [date, setDate] = useState(addDays(toLocalDateTime(firstKickOff, timeZone).date, 7));
  const [includeLaterRounds, setIncludeLaterRounds] = useState(true);
  const matches = useChampionshipQuery("listMatches").data?.items ?? [];
  const isDateValid = dateField.safeParse(date).success;
  const movedMatches = isDateValid
    ? listPostponedMatches(matches, timeZone, { round, date, includeLaterRounds })
    : [];
  const movedIds = new Set(movedMatches.map(({ id }) => id));
  const fixedMatches = matches.filter(({ id }) => !movedIds.has(id));
  const hasClash = movedMatches.some(
    (match) => match.round === round && findClashes(fixedMatches, match, matchMinutes).length > 0,
  );
  const postpone = useApiMutation("postponeRound", { onSuccess: onDone });
  return (
    <>
      <DateTimeField mode="date" label={t("schedule.newDate")} value={date} onChange={setDate} />
      <ToggleRow
        label={t("schedule.moveLater")}
        hint={t("schedule.moveLaterHint")}
        value={includeLaterRounds}
        onChange={setIncludeLaterRounds}
      />
      {hasClash && <Notice icon="warning" message={t("schedule.clash")} />}
      <SubmitButton
        mutation={postpone}
        label={t("common.save")}
        disabled={!isDateValid}
        onPress={() => postpone.submit({ championshipId, round, date, includeLaterRounds })}
      />
    </>
  );
}

export function PostponeButton({ round }: { round: Round }): ReactElement | null {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const firstKickOff = round.matches.find(
    (match) => match.status === "scheduled" && match.scheduledAt,
  )?.scheduledAt;
  if (!firstKickOff) return null;
  return (
    <>
      <Button
        needsConnection
        isCompact
        variant="dashed"
        icon="rainy-outline"
        label={t("schedule.postpone")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("schedule.postpone")} onClose={() => setIsOpen(false)}>
        <PostponeForm
          round={round.round}
          firstKickOff={firstKickOff}
          onDone={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}
