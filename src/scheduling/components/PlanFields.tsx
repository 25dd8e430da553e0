import type { ScheduleOptions } from "@copaviva/core/contract";
import { addDays, createRange, formatDate } from "@copaviva/core/lib";
import { TERMS } from "@copaviva/core/messages";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import {
  Button,
  Chip,
  DateTimeField,
  Field,
  FormCard,
  IconButton,
  OptionCards,
  Stepper,
  TextField,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import type { SchedulePlan } from "../schedulePlan";

const A_SUNDAY = "2023-01-01";

type ListProps = {
  label: string;
  addLabel: string;
  values: string[];
  minimumCount: number;
  error?: string;
  onChange: (values: string[]) => void;
  renderInput: (props: {
    label: string;
    value: string;
    error?: string;
    onChange: (value: string) => void;
  }) => ReactNode;
};

function ValueList({
  label,
  addLabel,
  values,
  minimumCount,
  error,
  onChange,
  renderInput,
}: ListProps): ReactElement {
  const { t } = useI18n();
  return (
    <View className="gap-2">
      {values.map((value, index) => {
        const name = `${label} ${index + 1}`;
        return (
          <View key={index} className="flex-row items-end gap-1">
            <View className="flex-1">
              {renderInput({
                label: name,
                value,
                error: index === 0 ? error : undefined,
                onChange: (changed) =>
                  onChange(
                    values.map((other, otherIndex) => (otherIndex === index ? changed : other)),
                  ),
              })}
            </View>
            {values.length > minimumCount && (
              <IconButton
                icon="close"
                color="muted"
                label={t("common.removeItem", { name })}
                onPress={() => onChange(values.filter((_, otherIndex) => otherIndex !== index))}
              />
            )}
          </View>
        );
      })}
      <Button
        isCompact
        variant="dashed"
        icon="add"
        label={addLabel}
        onPress={() => onChange([...values, ""])}
      />
    </View>
  );
}

type Props = {
  plan: SchedulePlan;
  errors: Partial<Record<keyof ScheduleOptions, string[]>>;
  onChange: (patch: Partial<SchedulePlan>) => void;
};

function WeeklyFields({ plan, errors, onChange }: Props): ReactElement {
  const { t, language } = useI18n();
  const toggleWeekday = (weekday: number): void =>
    onChange({
      weekdays: plan.weekdays.includes(weekday)
        ? plan.weekdays.filter((other) => other !== weekday)
        : [...plan.weekdays, weekday],
    });
  return (
    <>
      <Field label={t("scheduling.weekdays")} error={errors.weekdays?.[0]}>
        <View className="flex-row flex-wrap gap-2">
          {createRange(7).map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatDate(addDays(A_SUNDAY, weekday), language, "weekday")}
              isSelected={plan.weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </View>
      </Field>
      <ValueList
        label={t("scheduling.kickOff")}
        addLabel={t("scheduling.addTime")}
        values={plan.times}
        minimumCount={1}
        error={errors.times?.[0]}
        onChange={(times) => onChange({ times })}
        renderInput={(props) => <DateTimeField mode="time" {...props} />}
      />
      <Stepper
        label={t("scheduling.restHours")}
        max={336}
        value={plan.restHours}
        onChange={(restHours) => onChange({ restHours })}
      />
      <ValueList
        label={t("scheduling.dayOff")}
        addLabel={t("scheduling.addDayOff")}
        values={plan.excludedDates}
        minimumCount={0}
        error={errors.excludedDates?.[0]}
        onChange={(excludedDates) => onChange({ excludedDates })}
        renderInput={(props) => <DateTimeField mode="date" {...props} />}
      />
    </>
  );
}

function OneDayFields({ plan, errors, onChange }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <DateTimeField
        mode="time"
        label={t("scheduling.firstKickOff")}
        value={plan.firstTime}
        error={errors.times?.[0]}
        onChange={(firstTime) => onChange({ firstTime })}
      />
      <Stepper
        label={t("scheduling.restMinutes")}
        max={600}
        value={plan.restMinutes}
        onChange={(restMinutes) => onChange({ restMinutes })}
      />
    </>
  );
}

export function PlanFields(props: Props): ReactElement {
  const { plan, errors, onChange } = props;
  const isVenueMissing = plan.venues.every((venue) => !venue.trim());
  const { t, language } = useI18n();
  return (
    <FormCard>
      <OptionCards
        label={t("scheduling.title")}
        options={["weekly", "oneDay"] as const}
        getTitle={(kind) => t(`scheduling.${kind}`)}
        getDescription={(kind) => t(`scheduling.${kind}Hint`)}
        value={plan.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <ValueList
        label={TERMS.venue[language]}
        addLabel={t("scheduling.addVenue")}
        values={plan.venues}
        minimumCount={1}
        error={errors.venues && isVenueMissing ? t("scheduling.enterVenue") : errors.venues?.[0]}
        onChange={(venues) => onChange({ venues })}
        renderInput={({ onChange: onChangeText, ...fieldProps }) => (
          <TextField autoCapitalize="words" onChangeText={onChangeText} {...fieldProps} />
        )}
      />
      <DateTimeField
        mode="date"
        label={t("scheduling.startDate")}
        value={plan.startDate}
        error={errors.startDate?.[0]}
        onChange={(startDate) => onChange({ startDate })}
      />
      <Stepper
        label={t("scheduling.matchMinutes")}
        min={5}
        max={600}
        value={plan.matchMinutes}
        onChange={(matchMinutes) => onChange({ matchMinutes })}
      />
      {plan.kind === "weekly" ? <WeeklyFields {...props} /> : <OneDayFields {...props} />}
    </FormCard>
  );
}
