import type { SponsorView } from "@copaviva/core/contract";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Polygon, Svg } from "react-native-svg";
import { useChampionship } from "@/championship";
import { Crest, Pinstripes, TrophyMark } from "@/components/ui";
import { colors, fontStyles } from "@/theme";
import type { ArtworkSize, ArtworkTheme, Canvas } from "../layout";
import { FittedText } from "./FittedText";

const SIDE_MARGIN = 28;
const HEADER_HEIGHT = 72;
const FOOTER_HEIGHT = 40;
const SECTION_GAP = 14;

export type ArtworkPage = { title: string; render: (canvas: Canvas) => ReactNode };

function SponsorStrip({
  sponsors,
  width,
}: {
  sponsors: SponsorView[];
  width: number;
}): ReactElement[] {
  const slotWidth = Math.min(130, width / sponsors.length - 8);
  return sponsors.map((sponsor) =>
    sponsor.logoUrl ? (
      <Crest key={sponsor.id} subject={sponsor} size={FOOTER_HEIGHT} />
    ) : (
      <FittedText
        key={sponsor.id}
        text={sponsor.name}
        width={slotWidth}
        height={FOOTER_HEIGHT}
        maxSize={14}
        align="center"
      />
    ),
  );
}

function Watermark({ color }: { color: string }): ReactElement {
  return (
    <>
      <TrophyMark size={26} color={color} />
      <Text
        allowFontScaling={false}
        style={[
          fontStyles.wordmark,
          { color: colors.white, fontSize: 22, lineHeight: FOOTER_HEIGHT },
        ]}
      >
        Copaviva
      </Text>
    </>
  );
}

type Props = { page: ArtworkPage; size: ArtworkSize; theme: ArtworkTheme; ref: Ref<View> };

export function ArtworkFrame({
  page,
  size: { width, height, verticalMargin },
  theme,
  ref,
}: Props): ReactElement {
  const championship = useChampionship();
  const canvas = {
    theme,
    width: width - 2 * SIDE_MARGIN,
    height: height - 2 * (verticalMargin + SECTION_GAP) - HEADER_HEIGHT - FOOTER_HEIGHT,
  };
  const titleWidth = canvas.width - HEADER_HEIGHT - 24;
  return (
    <View
      ref={ref}
      testID="artwork"
      collapsable={false}
      style={{
        width,
        height,
        paddingHorizontal: SIDE_MARGIN,
        paddingVertical: verticalMargin,
        gap: SECTION_GAP,
      }}
    >
      <LinearGradient
        colors={theme.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={width} height={height}>
          <Polygon
            points={`${width * 0.72},0 ${width},0 ${width},${height * 0.2} ${width * 0.36},${height} ${-width * 0.08},${height}`}
            fill={colors.white}
            fillOpacity={0.04}
          />
          <Polygon points={`0,0 ${width * 0.42},0 ${width * 0.42 - 6},8 0,8`} fill={theme.accent} />
          <Polygon
            points={`${width},${height} ${width * 0.58},${height} ${width * 0.58 + 6},${height - 8} ${width},${height - 8}`}
            fill={theme.accent}
          />
        </Svg>
        <Pinstripes color={theme.accent} />
      </LinearGradient>
      <View className="flex-row items-center justify-between" style={{ height: HEADER_HEIGHT }}>
        <View>
          <FittedText
            text={championship.name.toUpperCase()}
            width={titleWidth}
            height={32}
            maxSize={16}
            color={theme.accent}
          />
          <FittedText text={page.title.toUpperCase()} width={titleWidth} height={40} maxSize={32} />
        </View>
        <Crest subject={championship} size={HEADER_HEIGHT - 8} />
      </View>
      <View className="justify-center" style={{ height: canvas.height }}>
        {page.render(canvas)}
      </View>
      <View
        className="flex-row items-center justify-center gap-2"
        style={{ height: FOOTER_HEIGHT }}
      >
        {championship.isPro ? (
          <SponsorStrip sponsors={championship.sponsors} width={canvas.width} />
        ) : (
          <Watermark color={theme.accent} />
        )}
      </View>
    </View>
  );
}
