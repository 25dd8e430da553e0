import { getMinimumTeamCount, normalizeFormat } from "@copaviva/core/fixtures";
import { FORMAT_NAMES } from "@copaviva/core/messages";
import { FORMATS, LIMITS } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { Notice, OptionCards, Stepper, ToggleRow } from "@/components/ui";
import { useI18n } from "@/i18n";
import { describeFormat } from "../describeFormat";
import { useSetting, useSettingsValues } from "../settingsForm";

function GroupFields(): ReactElement {
  const { t } = useI18n();
  const groupCount = useSetting("groupCount");
  const advancePerGroup = useSetting("advancePerGroup");
  return (
    <>
      <Stepper
        label={t("wizard.groupCount")}
        min={1}
        max={LIMITS.groups}
        value={groupCount.value ?? 1}
        onChange={groupCount.onChange}
      />
      <Stepper
        label={t("wizard.advancePerGroup")}
        min={1}
        max={LIMITS.teamsPerGroup}
        value={advancePerGroup.value ?? 1}
        onChange={advancePerGroup.onChange}
      />
      <Stepper
        label={t("wizard.bestNextPlaced")}
        max={groupCount.value ?? 1}
        {...useSetting("bestNextPlaced")}
      />
    </>
  );
}

export function FormatFields({ hasStarted }: { hasStarted: boolean }): ReactElement {
  const { t, language } = useI18n();
  const settings = normalizeFormat(useSettingsValues());
  const format = useSetting("format");
  const homeAway = useSetting("homeAway");
  const thirdPlace = useSetting("thirdPlace");
  const summary = describeFormat(settings, t, language);
  if (hasStarted)
    return (
      <Notice
        icon="lock-closed"
        tint="neutral"
        message={`${summary}. ${t("wizard.formatLocked")}`}
      />
    );
  return (
    <>
      <OptionCards
        label={t("wizard.format")}
        options={FORMATS}
        getTitle={(option) => FORMAT_NAMES[option][language]}
        getDescription={(option) => t(`wizard.${option}`)}
        {...format}
      />
      {format.value === "groups_knockout" && <GroupFields />}
      {format.value !== "knockout" && (
        <ToggleRow label={t("wizard.homeAway")} hint={t("wizard.homeAwayHint")} {...homeAway} />
      )}
      {format.value !== "round_robin" && (
        <ToggleRow label={t("wizard.thirdPlace")} {...thirdPlace} />
      )}
      <Notice
        message={`${summary}. ${t("wizard.minimumTeams", { minimum: getMinimumTeamCount(settings) })}`}
      />
    </>
  );
}
