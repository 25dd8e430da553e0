import type { PhotoView } from "@copaviva/core/contract";
import { Image } from "expo-image";
import { useRef, useState, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import { IconButton } from "@/components/ui";
import { useI18n } from "@/i18n";

type Props = { photos: PhotoView[]; index: number; onChange: (photo: PhotoView) => void };

export function PhotoPager({ photos, index, onChange }: Props): ReactElement {
  const { t } = useI18n();
  const list = useRef<FlatList<PhotoView>>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scrollToPhoto = (targetIndex: number): void =>
    list.current?.scrollToIndex({ index: targetIndex, animated: false });

  function handleScroll(offset: number): void {
    const photo = photos[Math.round(offset / width)];
    if (photo && photo !== photos[index]) onChange(photo);
  }

  return (
    <>
      <View className="flex-1 bg-black" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {width > 0 && (
          <FlatList
            // Offsets depend on both, so the list starts over at the current photo when either changes.
            key={`${width} ${photos.length}`}
            ref={list}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            windowSize={3}
            initialNumToRender={1}
            initialScrollIndex={index}
            data={photos}
            getItemLayout={(_, itemIndex) => ({
              index: itemIndex,
              length: width,
              offset: itemIndex * width,
            })}
            onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
            renderItem={({ item, index: itemIndex }) => (
              <Image
                accessibilityLabel={t("gallery.position", {
                  current: itemIndex + 1,
                  total: photos.length,
                })}
                source={item.url}
                contentFit="contain"
                style={{ width, height }}
              />
            )}
          />
        )}
      </View>
      <View className="flex-row justify-between px-5 py-3">
        <IconButton
          variant="translucent"
          icon="arrow-back"
          label={t("gallery.previous")}
          disabled={index === 0}
          onPress={() => scrollToPhoto(index - 1)}
        />
        <IconButton
          variant="translucent"
          icon="arrow-forward"
          label={t("gallery.next")}
          disabled={index === photos.length - 1}
          onPress={() => scrollToPhoto(index + 1)}
        />
      </View>
    </>
  );
}
