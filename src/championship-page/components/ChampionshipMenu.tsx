import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useSignedInAction } from "@/auth";
import {
  AbuseReportSheet,
  ShareLinkSheet,
  useChampionship,
  useChampionshipNavigation,
} from "@/championship";
import { ActionMenu } from "@/components/ui";
import { useI18n } from "@/i18n";

export function ChampionshipMenu(): ReactElement {
  const { t } = useI18n();
  const { id, name, viewer } = useChampionship();
  const { openAdmin, openArtwork } = useChampionshipNavigation();
  const runSignedIn = useSignedInAction();
  const [openSheet, setOpenSheet] = useState<"share" | "report" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ActionMenu
        variant="translucent"
        title={name}
        items={[
          viewer.canReadAdmin && {
            icon: "settings-outline",
            title: t("admin.title"),
            onPress: () => openAdmin(),
          },
          {
            icon: "share-social-outline",
            title: t("championship.shareLink"),
            onPress: () => setOpenSheet("share"),
          },
          { icon: "image-outline", title: t("artwork.create"), onPress: () => openArtwork({}) },
          {
            icon: "download-outline",
            title: t("sharing.title"),
            onPress: () => router.push(`/championship/${id}/export`),
          },
          !viewer.roles.includes("owner") && {
            icon: "flag-outline",
            title: t("championship.reportAbuse"),
            needsConnection: true,
            onPress: () => runSignedIn(() => setOpenSheet("report")),
          },
        ]}
      />
      <ShareLinkSheet isOpen={openSheet === "share"} onClose={closeSheet} />
      <AbuseReportSheet isOpen={openSheet === "report"} onClose={closeSheet} />
    </>
  );
}
