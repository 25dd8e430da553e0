import type { PhotoView } from "@copaviva/core/contract";
import { Image } from "expo-image";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useApiAction } from "@/api";
import { useSignedInAction } from "@/auth";
import { AbuseReportSheet, useChampionship, useChampionshipQuery } from "@/championship";
import {
  ActionMenu,
  EmptyMessage,
  IconButton,
  QueryView,
  requestConfirmation,
  Screen,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";

const SWIPE_DISTANCE = 40;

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

function showPhoto(photo: PhotoView | undefined): void {
  if (photo) router.setParams({ photoId: photo.id });
}

export function PhotoScreen({ photoId }: { photoId: string }): ReactElement {
  const { t } = useI18n();
  const query = useChampionshipQuery("listPhotos");
  const photos = query.data?.items ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  const [previous, photo, next] = [photos[index - 1], photos[index], photos[index + 1]];
  if (!photo)
    return (
      <Screen title={t("championship.gallery")}>
        <QueryView query={query}>
          {() => <EmptyMessage icon="images-outline" title={t("common.notAvailable")} />}
        </QueryView>
      </Screen>
    );

  const title = t("gallery.position", { current: index + 1, total: photos.length });
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ velocityX, translationX }) =>
      showPhoto((translationX || velocityX) < 0 ? next : previous),
    );
  return (
    <Screen title={title} action={<PhotoMenu photoId={photoId} title={title} />}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} className="flex-1 bg-black">
          <Image
            accessibilityLabel={title}
            source={photo.url}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
      </GestureDetector>
      <View className="flex-row justify-between px-5 py-3">
        <IconButton
          variant="translucent"
          icon="arrow-back"
          label={t("gallery.previous")}
          disabled={!previous}
          onPress={() => showPhoto(previous)}
        />
        <IconButton
          variant="translucent"
          icon="arrow-forward"
          label={t("gallery.next")}
          disabled={!next}
          onPress={() => showPhoto(next)}
        />
      </View>
    </Screen>
  );
}
