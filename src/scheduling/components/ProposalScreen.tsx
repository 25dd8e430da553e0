import type { ScheduleAssignment } from "@copaviva/core/contract";
import { formatInstant, indexById } from "@copaviva/core/lib";
import { formatRound } from "@copaviva/core/messages";
import { sortChronologically } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { useApiMutation } from "@/api";
import { getAdminHref, MatchCard, useChampionship, useChampionshipQuery } from "@/championship";
import { ListBody, Notice, Screen, SubmitButton } from "@/components/ui";
import { useI18n } from "@/i18n";
import { goBack, useHardwareBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";

type Props = { assignments: ScheduleAssignment[]; matchMinutes: number; onBack: () => void };

export function ProposalScreen({ assignments, matchMinutes, onBack }: Props): ReactElement {
  const { t, language } = useI18n();
  const { id: championshipId, timeZone } = useChampionship();
  const currentMatches = indexById(useChampionshipQuery("listMatches").data?.items ?? []);
  useHardwareBack(onBack);
  const application = useApiMutation("applySchedule", {
    onSuccess() {
      showToast(t("scheduling.applied"));
      goBack(getAdminHref(championshipId));
    },
  });
  const matches = sortChronologically(
    assignments.flatMap((assignment) => {
      const match = currentMatches.get(assignment.matchId);
      return match ? [{ ...match, ...assignment }] : [];
    }),
  );
  const [first, last] = [matches[0], matches.at(-1)].map(
    (match) => match && formatInstant(match.scheduledAt, timeZone, language),
  );
  return (
    <Screen
      title={t("scheduling.proposal")}
      onBack={onBack}
      footer={
        <SubmitButton
          mutation={application}
          label={t("scheduling.apply")}
          onPress={() => application.submit({ championshipId, assignments, matchMinutes })}
        />
      }
    >
      <ListBody
        data={matches}
        keyExtractor={(match) => match.id}
        renderItem={({ item }) => <MatchCard match={item} caption={formatRound(item, language)} />}
        header={
          first && (
            <Notice
              message={t("scheduling.summary", {
                matches: t("common.matchCount", { count: matches.length }),
                first,
                last,
              })}
            />
          )
        }
      />
    </Screen>
  );
}
