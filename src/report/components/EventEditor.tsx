import type { PlayerView } from "@copaviva/core/contract";
import { getScoreTerm } from "@copaviva/core/messages";
import { LIMITS, MODALITY_RULES, type MatchEvent } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import { useChampionship } from "@/championship";
import { Button, ChipGroup, Field, NumberField, Stepper } from "@/components/ui";
import { useI18n } from "@/i18n";

type ChoiceProps = {
  label: string;
  emptyLabel: string;
  players: PlayerView[];
  value: string | null;
  onChange: (playerId: string | null) => void;
};

export function PlayerChoice({
  label,
  emptyLabel,
  players,
  value,
  onChange,
}: ChoiceProps): ReactElement {
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={[null, ...players.map(({ id }) => id)]}
        getLabel={(id) => players.find((player) => player.id === id)?.name ?? emptyLabel}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

type Props = {
  event: MatchEvent;
  roster: PlayerView[];
  onChange: (event: MatchEvent) => void;
  onDone: () => void;
};

export function EventEditor({ event, roster, onChange, onDone }: Props): ReactElement {
  const { t, language } = useI18n();
  const { modality } = useChampionship();
  const { hasAssists, scoreUnit } = MODALITY_RULES[modality];
  // Fixed when the editor opens, so that the choice stays on screen after a scorer is picked.
  const [lacksScorer] = useState(event.playerId === null);
  const listOthers = (playerId: string | null): PlayerView[] =>
    roster.filter(({ id }) => id !== playerId);
  return (
    <>
      {scoreUnit === "points" ? (
        <Stepper
          label={getScoreTerm("unit", modality, language)}
          min={1}
          max={LIMITS.score}
          value={event.count}
          onChange={(count) => onChange({ ...event, count })}
        />
      ) : (
        <NumberField
          label={t("report.minute")}
          value={event.minute}
          onChange={(minute) =>
            onChange({ ...event, minute: minute && Math.min(minute, LIMITS.eventMinute) })
          }
        />
      )}
      {lacksScorer && (
        <PlayerChoice
          label={t("report.scorer")}
          emptyLabel={t("match.unknownScorer")}
          players={listOthers(event.assistPlayerId)}
          value={event.playerId}
          onChange={(playerId) => onChange({ ...event, playerId })}
        />
      )}
      {hasAssists && event.type === "goal" && (
        <PlayerChoice
          label={t("report.assist")}
          emptyLabel={t("report.nobody")}
          players={listOthers(event.playerId)}
          value={event.assistPlayerId}
          onChange={(assistPlayerId) => onChange({ ...event, assistPlayerId })}
        />
      )}
      <Button label={t("common.done")} onPress={onDone} />
    </>
  );
}
