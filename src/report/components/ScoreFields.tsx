import { getScoreTerm } from "@copaviva/core/messages";
import {
  getShootoutScore,
  getSideScore,
  isBracketStage,
  LIMITS,
  MODALITY_RULES,
  OUTCOMES,
  SIDES,
  type Outcome,
  type SetScore,
  type Side,
} from "@copaviva/core/model";
import { hasWinner, needsShootout } from "@copaviva/core/results";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useChampionship } from "@/championship";
import { Button, ChipGroup, Crest, Field, Stepper } from "@/components/ui";
import { useI18n } from "@/i18n";
import type { LoadedMatch } from "@/match";
import { patchVersion, setScore, setSetScores, type SectionProps } from "../draftEdits";

type PairProps = {
  label: string;
  match: LoadedMatch;
  max: number;
  getValue: (side: Side) => number;
  onChange: (side: Side, value: number) => void;
};

function ScorePair({ label, match, max, getValue, onChange }: PairProps): ReactElement {
  return (
    <Field label={label}>
      {SIDES.map((side) => {
        const team = match.teams[side];
        return (
          <Stepper
            key={side}
            leading={<Crest subject={team} />}
            label={team?.name ?? ""}
            accessibilityLabel={`${label}: ${team?.name}`}
            max={max}
            value={getValue(side)}
            onChange={(value) => onChange(side, value)}
          />
        );
      })}
    </Field>
  );
}

function SetFields({ match, content, onChange }: SectionProps): ReactElement {
  const { t } = useI18n();
  const { sets } = content.version;
  const setSets = (nextSets: SetScore[]): void => onChange(setSetScores(content, nextSets));
  return (
    <>
      {sets.map((set, index) => (
        <ScorePair
          key={index}
          label={t("report.set", { number: index + 1 })}
          match={match}
          max={LIMITS.score}
          getValue={(side) => set[side]}
          onChange={(side, value) =>
            setSets(sets.map((other) => (other === set ? { ...set, [side]: value } : other)))
          }
        />
      ))}
      <View className="gap-1">
        {sets.length < LIMITS.setsPerReport && (
          <Button
            isCompact
            variant="dashed"
            icon="add"
            label={t("report.addSet")}
            onPress={() => setSets([...sets, { home: 0, away: 0 }])}
          />
        )}
        {sets.length > 0 && (
          <Button
            isCompact
            variant="ghost"
            label={t("report.removeSet")}
            onPress={() => setSets(sets.slice(0, -1))}
          />
        )}
      </View>
    </>
  );
}

export function ScoreFields(props: SectionProps): ReactElement {
  const { match, content, onChange } = props;
  const { language } = useI18n();
  const { modality } = useChampionship();
  const { version } = content;
  const getPenalties = (side: Side): number => getShootoutScore(version, side) ?? 0;
  const setPenalties = (side: Side, value: number): void =>
    onChange(
      patchVersion(content, {
        penaltiesHome: side === "home" ? value : getPenalties("home"),
        penaltiesAway: side === "away" ? value : getPenalties("away"),
      }),
    );
  return (
    <>
      <ScorePair
        label={getScoreTerm("unit", modality, language)}
        match={match}
        max={LIMITS.score}
        getValue={(side) => getSideScore(version, side)}
        onChange={(side, score) => onChange(setScore(content, side, score))}
      />
      {needsShootout(match.stage, version) && (
        <ScorePair
          label={getScoreTerm("shootout", modality, language)}
          match={match}
          max={LIMITS.shootoutScore}
          getValue={getPenalties}
          onChange={setPenalties}
        />
      )}
      {MODALITY_RULES[modality].hasSets && <SetFields {...props} />}
    </>
  );
}

export function OutcomeField({ match, content, onChange }: SectionProps): ReactElement {
  const { t } = useI18n();
  const { walkoverScore } = useChampionship();
  const { outcome } = content.version;
  const outcomes = OUTCOMES.filter((option) => !isBracketStage(match.stage) || hasWinner(option));

  function getLabel(option: Outcome | null): string {
    if (option === "home_absent" || option === "away_absent")
      return t("report.teamAbsent", {
        team: match.teams[option === "home_absent" ? "home" : "away"]?.name,
      });
    return t(`report.${option ?? "played"}`);
  }

  return (
    <Field
      label={t("report.outcome")}
      hint={
        outcome
          ? t(
              outcome === "void" || outcome === "both_absent"
                ? `report.${outcome}Hint`
                : "report.walkoverHint",
              { score: walkoverScore },
            )
          : undefined
      }
    >
      <ChipGroup
        label={t("report.outcome")}
        options={[null, ...outcomes]}
        getLabel={getLabel}
        value={outcome}
        onChange={(option) => onChange(patchVersion(content, { outcome: option }))}
      />
    </Field>
  );
}
