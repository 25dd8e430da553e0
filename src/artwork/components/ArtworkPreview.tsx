import type { ComponentProps, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useI18n } from "@/i18n";
import { ArtworkFrame } from "../templates/ArtworkFrame";

const SCREEN_GUTTERS = 40;
const MAX_HEIGHT_FRACTION = 0.52;

/** The full-size artwork, scaled down by its parent. The capture takes the unscaled frame. */
export function ArtworkPreview(props: ComponentProps<typeof ArtworkFrame>): ReactElement {
  const { t } = useI18n();
  const screen = useWindowDimensions();
  const { width, height } = props.size;
  const scale = Math.min(
    (screen.width - SCREEN_GUTTERS) / width,
    (screen.height * MAX_HEIGHT_FRACTION) / height,
    1,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t("artwork.preview", { title: props.page.title })}
      className="self-center overflow-hidden rounded-2xl"
      style={{ width: width * scale, height: height * scale }}
    >
      <View
        aria-hidden
        style={{
          position: "absolute",
          width,
          height,
          transformOrigin: "top left",
          transform: [{ scale }],
        }}
      >
        <ArtworkFrame {...props} />
      </View>
    </View>
  );
}
