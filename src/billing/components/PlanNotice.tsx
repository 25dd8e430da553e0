import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, Notice } from "@/components/ui";
import { useI18n } from "@/i18n";

/** Explains a locked feature. Only the owner's plan unlocks it, so only they are offered the paywall. */
export function PlanNotice({
  message,
  isOwner,
}: {
  message: string;
  isOwner: boolean;
}): ReactElement {
  const { t } = useI18n();
  return (
    <Notice icon="sparkles" message={message}>
      {isOwner && (
        <Button isCompact label={t("billing.upgrade")} onPress={() => router.push("/pro")} />
      )}
    </Notice>
  );
}
