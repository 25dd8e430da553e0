import type { LinkView } from "@copaviva/core/contract";
import type { ReactElement } from "react";
import { AppText, ShareLinkPanel, Sheet } from "@/components/ui";
import { useI18n } from "@/i18n";

export function SingleUseLinkSheet({
  link,
  onClose,
}: {
  link: LinkView | null;
  onClose: () => void;
}): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet isOpen={link !== null} title={t("registration.singleUseTitle")} onClose={onClose}>
      {link && (
        <>
          <AppText>{t(`registration.${link.kind}LinkHint`, link)}</AppText>
          <ShareLinkPanel
            path={`/link/${link.id}`}
            message={t(`registration.${link.kind}Link`, link)}
          />
        </>
      )}
    </Sheet>
  );
}
