import { scheduleOptionsInput, type ScheduleAssignment } from "@copaviva/core/contract";
import { addDays, toLocalDateTime } from "@copaviva/core/lib";
import { useState, type ReactElement } from "react";
import { z } from "zod";
import { useApiMutation, useDraft, type Draft } from "@/api";
import { NoFixturesMessage, useChampionship } from "@/championship";
import { FormBody, Notice, Screen, SubmitButton } from "@/components/ui";
import { LOCALIZED_ISSUES, useI18n } from "@/i18n";
import { listDefaultTimes, toScheduleOptions, type SchedulePlan } from "../schedulePlan";
import { PlanFields } from "./PlanFields";
import { ProposalScreen } from "./ProposalScreen";

const DEFAULT_PLAN: Omit<SchedulePlan, "startDate" | "matchMinutes" | "times"> = {
  kind: "weekly",
  venues: [""],
  weekdays: [6],

  excludedDates: [],
  restHours: 0,
  restMinutes: 15,
  firstTime: "09:00",
};

function SchedulePlanner({ draft }: { draft: Draft<SchedulePlan> }): ReactElement {
  const { t } = useI18n();
  const { id: championshipId, timeZone, matchMinutes } = useChampionship();
  // The last plan is offered again, but never with its old start date.
  const [plan, setPlan] = useState<SchedulePlan>(() => ({
    ...DEFAULT_PLAN,
    matchMinutes,
    times: listDefaultTimes(matchMinutes),
    ...draft.value,
    startDate: addDays(toLocalDateTime(Date.now(), timeZone).date, 1),
  }));
  const [hasTriedSending, setHasTriedSending] = useState(false);
  const [assignments, setAssignments] = useState<ScheduleAssignment[] | null>(null);
  const proposal = useApiMutation("proposeSchedule", {
    onSuccess: ({ items }) => setAssignments(items),
  });
  const { data: options, error } = scheduleOptionsInput.safeParse(
    toScheduleOptions(plan),
    LOCALIZED_ISSUES,
  );
  const visibleError = hasTriedSending ? error : undefined;

  function updatePlan(patch: Partial<SchedulePlan>): void {
    setPlan({ ...plan, ...patch });
    draft.save({ ...plan, ...patch });
  }

  function requestProposal(): void {
    setHasTriedSending(true);
    if (options) proposal.submit({ championshipId, ...options });
  }

  if (assignments)
    return (
      <ProposalScreen
        assignments={assignments}
        matchMinutes={plan.matchMinutes}
        onBack={() => setAssignments(null)}
      />
    );
  return (
    <Screen
      title={t("scheduling.title")}
      footer={
        <>
          {visibleError && <Notice tint="negative" message={t("common.checkFields")} />}
          <SubmitButton
            mutation={proposal}
            label={t("scheduling.preview")}
            onPress={requestProposal}
          />
        </>
      }
    >
      <FormBody>
        <PlanFields
          plan={plan}
          errors={visibleError ? z.flattenError(visibleError).fieldErrors : {}}
          onChange={updatePlan}
        />
      </FormBody>
    </Screen>
  );
}

export function SchedulingScreen(): ReactElement | null {
  const { t } = useI18n();
  const { id, hasFixtures } = useChampionship();
  const draft = useDraft<SchedulePlan>(`schedule:${id}`);
  if (!hasFixtures)
    return (
      <Screen title={t("scheduling.title")}>
        <NoFixturesMessage icon="calendar-outline" />
      </Screen>
    );
  return draft.value === undefined ? null : <SchedulePlanner draft={draft} />;
}
