import type { ReactElement } from "react";
import { View } from "react-native";
import { useServices } from "@/api";
import { Button } from "@/components/ui";
import { useI18n } from "@/i18n";
import { shareText } from "@/lib/shareText";
import { useChampionship } from "../context";
import { useChampionshipNavigation, type ArtworkParams } from "../routes";

type Props = {
  artwork: ArtworkParams;
  /** The same content as lines for a chat. */
  getTextLines?: () => string[];
};

/** Pinned under a tab, so that sharing it is one tap away wherever the list is scrolled. */
export function ShareButtons({ artwork, getTextLines }: Props): ReactElement {
  const { t } = useI18n();
  const { api } = useServices();
  const { id, name } = useChampionship();
  const { openArtwork } = useChampionshipNavigation();
  return (
    <View className="flex-row gap-2 border-t border-line bg-canvas px-5 py-2">
      <Button
        isCompact
        className="flex-1"
        variant="secondary"
        icon="image-outline"
        label={t("artwork.create")}
        onPress={() => openArtwork(artwork)}
      />
      {getTextLines && (
        <Button
          isCompact
          className="flex-1"
          variant="secondary"
          icon="chatbubble-outline"
          label={t("sharing.asText")}
          onPress={() =>
            void shareText(
              [`*${name}*`, ...getTextLines(), "", `${api.baseUrl}/championship/${id}`].join("\n"),
            )
          }
        />
      )}
    </View>
  );
}
