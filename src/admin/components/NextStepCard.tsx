import type { MatchSummary } from "@copaviva/core/contract";
import { getMinimumTeamCount } from "@copaviva/core/fixtures";
import { isDefined } from "@copaviva/core/lib";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useApiAction } from "@/api";
import { ShareLinkSheet, useChampionship, useChampionshipNavigation } from "@/championship";
import { AppText, Button, type ButtonProps } from "@/components/ui";
import { useI18n } from "@/i18n";
import { findNextStep, type NextStep } from "../nextStep";

export function NextStepCard({
  matches,
  pendingRequestCount,
}: {
  matches: MatchSummary[];
  pendingRequestCount: number;
}): ReactElement {
  const { t } = useI18n();
  const championship = useChampionship();
  const { id: championshipId, status, format, teams } = championship;
  const [isSharing, setIsSharing] = useState(false);
  const { openAdmin, openArtwork, openReport } = useChampionshipNavigation();
  const publication = useApiAction("publishChampionship");
  const step = findNextStep(championship, matches, pendingRequestCount);

  const publish = {
    needsConnection: true,
    isLoading: publication.isPending,
    onPress: () => publication.submit({ championshipId }),
  };
  const addTeams = { label: t("admin.addTeams"), onPress: () => openAdmin("import") };
  const openSchedule = {
    label: t("admin.openSchedule"),
    onPress: () => router.dismissTo(`/championship/${championshipId}?tab=schedule`),
  };
  const openRegistration =
    status === "draft" ? { ...publish, label: t("admin.openRegistration") } : undefined;
  const inviteCaptains = teams.some((team) => team.captainName === null)
    ? { label: t("admin.inviteCaptains"), onPress: () => openAdmin("teams") }
    : undefined;
  const shareLink = { label: t("admin.shareLink"), onPress: () => setIsSharing(true) };
  const actions: Record<NextStep, [ButtonProps, ...(ButtonProps | undefined)[]]> = {
    requests: [{ label: t("admin.reviewRequests"), onPress: () => openAdmin("teams") }],
    teams: [addTeams, openRegistration],
    invite: [{ label: t("admin.shareInvite"), onPress: () => openAdmin("invite") }, addTeams],
    draw: [{ label: t("admin.generate"), onPress: () => openAdmin("draw") }, openRegistration],
    publish: [{ ...publish, label: t("admin.publish") }],
    disputes: [
      {
        label: t("match.arbitrate"),
        onPress: () =>
          openReport(matches.find((match) => match.status === "disputed")?.id ?? "", "ruling"),
      },
    ],
    schedule: [
      { label: t("scheduling.title"), onPress: () => openAdmin("schedule") },
      openSchedule,
    ],
    results: [openSchedule, inviteCaptains, shareLink],
    celebrate: [
      {
        label: t("artwork.create"),
        onPress: () =>
          openArtwork({ template: format === "round_robin" ? "standings" : "bracket" }),
      },
    ],
  };
  const [primary, ...alternatives] = actions[step];

  return (
    <View testID="next-step" className="gap-3 rounded-3xl border border-action bg-card p-4">
      <View className="gap-1">
        <AppText variant="label" color="action">
          {t("admin.nextStep")}
        </AppText>
        <AppText variant="header">{t(`admin.${step}StepTitle`)}</AppText>
        <AppText color="muted">
          {t(`admin.${step}StepMessage`, { minimum: getMinimumTeamCount(championship) })}
        </AppText>
      </View>
      <Button {...primary} />
      {alternatives.filter(isDefined).map((alternative) => (
        <Button key={alternative.label} isCompact variant="ghost" {...alternative} />
      ))}
      <ShareLinkSheet isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </View>
  );
}
