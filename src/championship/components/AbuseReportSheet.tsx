import { routes } from "@copaviva/core/contract";
import type { ReactElement } from "react";
import { useApiMutation } from "@/api";
import { Sheet, TextPrompt } from "@/components/ui";
import { useI18n } from "@/i18n";
import { showToast } from "@/lib/toast";
import { useChampionship } from "../context";

type Props = { isOpen: boolean; onClose: () => void; photoId?: string };

export function AbuseReportSheet({ isOpen, onClose, photoId }: Props): ReactElement {
  const { t } = useI18n();
  const { id: championshipId } = useChampionship();
  const reportAbuse = useApiMutation("reportAbuse", {
    onSuccess() {
      onClose();
      showToast(t("championship.abuseSent"));
    },
  });
  return (
    <Sheet isOpen={isOpen} title={t("championship.reportAbuse")} onClose={onClose}>
      <TextPrompt
        multiline
        label={t("championship.abuseReason")}
        hint={t("championship.abuseHint")}
        schema={routes.reportAbuse.input.shape.reason}
        submitLabel={t("common.send")}
        mutation={reportAbuse}
        onSubmit={(reason) => reportAbuse.submit({ championshipId, photoId, reason })}
      />
    </Sheet>
  );
}
