import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useApiAction } from "@/api";
import { useSignedInAction } from "@/auth";
import { AbuseReportSheet, useChampionship, useChampionshipQuery } from "@/championship";
import { ActionMenu, EmptyMessage, QueryView, requestConfirmation, Screen } from "@/components/ui";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { PhotoPager } from "./PhotoPager";

function PhotoMenu({ photoId, title }: { photoId: string; title: string }): ReactElement {
  const { t } = useI18n();
  const { id, viewer } = useChampionship();
  const runSignedIn = useSignedInAction();
  const [isReporting, setIsReporting] = useState(false);
  const deletion = useApiAction("deletePhoto", () => goBack(`/championship/${id}?tab=gallery`));
  const confirmDeletion = (): void =>
    requestConfirmation({
      title: t("gallery.delete"),
      message: t("gallery.deleteMessage"),
      confirmLabel: t("common.deleteForever"),
      onConfirm: () => deletion.submit({ photoId }),
    });
  return (
    <>
      <ActionMenu
        variant="translucent"
        title={title}
        items={[
          {
            icon: "flag-outline",
            title: t("championship.reportAbuse"),
            needsConnection: true,
            onPress: () => runSignedIn(() => setIsReporting(true)),
          },
          viewer.canManage && {
            icon: "trash-outline",
            title: t("gallery.delete"),
            needsConnection: true,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <AbuseReportSheet
        photoId={photoId}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

export function PhotoScreen({ photoId }: { photoId: string }): ReactElement {
  const { t } = useI18n();
  const query = useChampionshipQuery("listPhotos");
  const photos = query.data?.items ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  if (index < 0)
    return (
      <Screen title={t("championship.gallery")}>
        <QueryView query={query}>
          {() => <EmptyMessage icon="images-outline" title={t("common.notAvailable")} />}
        </QueryView>
      </Screen>
    );

  const title = t("gallery.position", { current: index + 1, total: photos.length });
  return (
    <Screen title={title} action={<PhotoMenu photoId={photoId} title={title} />}>
      <PhotoPager
        photos={photos}
        index={index}
        onChange={(photo) => router.setParams({ photoId: photo.id })}
      />
    </Screen>
  );
}
