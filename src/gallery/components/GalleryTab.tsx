import { Image } from "expo-image";
import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useChampionship, useChampionshipNavigation, useChampionshipQuery } from "@/championship";
import { EmptyMessage, ListBody, QueryView } from "@/components/ui";
import { useI18n } from "@/i18n";
import { colors } from "@/theme";
import { PhotoUploader } from "./PhotoUploader";

const styles = StyleSheet.create({
  thumbnail: { flex: 1, borderRadius: 12, backgroundColor: colors.night[900] },
});

export function GalleryTab(): ReactElement {
  const { t } = useI18n();
  const { viewer } = useChampionship();
  const { openPhoto } = useChampionshipNavigation();
  return (
    <QueryView query={useChampionshipQuery("listPhotos")}>
      {({ items }) => (
        <ListBody
          data={items}
          numColumns={3}
          initialNumToRender={5}
          hasGaps={false}
          keyExtractor={(photo) => photo.id}
          header={viewer.canManage && <PhotoUploader photoCount={items.length} />}
          renderItem={({ item, index }) => (
            <Pressable
              role="button"
              aria-label={t("gallery.position", { current: index + 1, total: items.length })}
              onPress={() => openPhoto(item.id)}
              className="aspect-square w-1/3 p-0.5 active:opacity-70"
            >
              <Image accessibilityLabel="" source={item.thumbnailUrl} style={styles.thumbnail} />
            </Pressable>
          )}
          ListEmptyComponent={
            <EmptyMessage
              icon="images-outline"
              title={t("gallery.emptyTitle")}
              message={t("gallery.emptyMessage")}
            />
          }
        />
      )}
    </QueryView>
  );
}
