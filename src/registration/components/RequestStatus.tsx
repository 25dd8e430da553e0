import type { ViewerView } from "@copaviva/core/contract";
import type { ReactElement } from "react";
import { useApiAction } from "@/api";
import { Button, Notice } from "@/components/ui";
import { useI18n } from "@/i18n";

const TINTS_BY_STATUS = { pending: "action", approved: "positive", rejected: "neutral" } as const;

export function RequestStatus({ team }: { team: NonNullable<ViewerView["team"]> }): ReactElement {
  const { t } = useI18n();
  const cancelRequest = useApiAction("removeTeam");
  return (
    <Notice
      tint={TINTS_BY_STATUS[team.status]}
      message={t(`registration.${team.status}`, { team: team.name })}
    >
      {team.status === "pending" && (
        <Button
          isCompact
          needsConnection
          variant="secondary"
          label={t("registration.cancelRequest")}
          isLoading={cancelRequest.isPending}
          onPress={() => cancelRequest.submit({ teamId: team.id })}
        />
      )}
    </Notice>
  );
}
