import type { ReactElement } from "react";
import { ShareLinkPanel, Sheet } from "@/components/ui";
import { useI18n } from "@/i18n";
import { useChampionship } from "../context";

type Props = { isOpen: boolean; onClose: () => void };

export function ShareLinkSheet({ isOpen, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const { id, name } = useChampionship();
  return (
    <Sheet isOpen={isOpen} title={t("championship.shareLink")} onClose={onClose}>
      <ShareLinkPanel path={`/championship/${id}`} message={name} />
    </Sheet>
  );
}
