import type { UserView } from "@copaviva/core/contract";
import { formatDate, toLocalDateTime } from "@copaviva/core/lib";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { updateSessionUser, useApiAction } from "@/api";
import { ListRow, RowGroup, Section } from "@/components/ui";
import { getDeviceTimeZone, useI18n } from "@/i18n";

export function PlanSection({ user }: { user: UserView }): ReactElement {
  const { t, language } = useI18n();
  const requestBadge = useApiAction("requestVerification", updateSessionUser);
  const isPro = user.plan === "pro";
  const openPaywall = (): void => router.push("/pro");

  function describePlan(): string {
    if (!isPro) return t("profile.freePlan");
    if (!user.planExpiresAt) return t("billing.active");
    return t("profile.activeUntil", {
      date: formatDate(
        toLocalDateTime(user.planExpiresAt, getDeviceTimeZone()).date,
        language,
        "dayWithYear",
      ),
    });
  }

  return (
    <Section title={t("profile.plan")}>
      <RowGroup>
        <ListRow
          icon="sparkles-outline"
          title={t("billing.title")}
          subtitle={describePlan()}
          onPress={openPaywall}
        />
        {isPro && user.verificationRequested ? (
          <ListRow
            icon="shield-checkmark"
            title={t("profile.badge")}
            subtitle={t(user.verified ? "profile.badgeGranted" : "profile.badgeInReview")}
          />
        ) : (
          <ListRow
            needsConnection
            icon="shield-checkmark-outline"
            title={t("profile.requestBadge")}
            onPress={isPro ? () => requestBadge.submit({}) : openPaywall}
          />
        )}
      </RowGroup>
    </Section>
  );
}
