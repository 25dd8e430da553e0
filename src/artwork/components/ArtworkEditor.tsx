import { ARTWORK_THEMES } from "@copaviva/core/brand";
import type { ChampionshipView } from "@copaviva/core/contract";
import { MODALITY_RULES } from "@copaviva/core/model";
import { findCurrentRound, groupIntoRounds } from "@copaviva/core/schedule";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { reportError } from "@/api";
import { PlanNotice } from "@/billing";
import {
  ARTWORK_TEMPLATES,
  useChampionship,
  type ArtworkParams,
  type ArtworkTemplate,
} from "@/championship";
import { Button, ChipGroup, EmptyMessage, Screen, ScrollBody, TabStrip } from "@/components/ui";
import { useI18n } from "@/i18n";
import { shareFile, toFileName } from "@/lib/files";
import { RoundPicker } from "@/schedule";
import { captureArtwork } from "../capture";
import { ARTWORK_SIZES } from "../layout";
import { findLikeliestPage, listPages, type ArtworkData } from "../pages";
import { ArtworkPreview } from "./ArtworkPreview";

const THEME_NAMES = Object.keys(ARTWORK_THEMES) as (keyof typeof ARTWORK_THEMES)[];
const SIZE_NAMES = Object.keys(ARTWORK_SIZES) as (keyof typeof ARTWORK_SIZES)[];

function listTemplates({ format, modality }: ChampionshipView): ArtworkTemplate[] {
  const isApplicable = {
    match: true,
    round: true,
    standings: format !== "knockout",
    bracket: format !== "round_robin",
    scorers: MODALITY_RULES[modality].hasScorers,
  };
  return ARTWORK_TEMPLATES.filter((template) => isApplicable[template]);
}

export function ArtworkEditor({
  data,
  params,
}: {
  data: ArtworkData;
  params: ArtworkParams;
}): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const templates = listTemplates(championship);
  const rounds = groupIntoRounds(data.matches);
  const [template, setTemplate] = useState(
    templates.find((option) => option === params.template) ?? "match",
  );
  const [roundKey, setRoundKey] = useState(
    params.roundKey ??
      rounds.find(({ matches }) => matches.some(({ id }) => id === params.matchId))?.key,
  );
  const [pageKey, setPageKey] = useState(params.matchId);
  const [sizeName, setSizeName] = useState<(typeof SIZE_NAMES)[number]>("feed");
  const [themeName, setThemeName] = useState<(typeof THEME_NAMES)[number]>("pitch");
  const frame = useRef<View>(null);

  const size = ARTWORK_SIZES[sizeName];
  const round = rounds.find(({ key }) => key === roundKey) ?? findCurrentRound(rounds);
  const pages = listPages(template, { ...data, championship, round, size, t, language });
  const page = pages.find(({ key }) => key === pageKey) ?? findLikeliestPage(pages);

  const { mutate: exportImage, isPending } = useMutation({
    mutationFn: (view: View) => captureArtwork(view, size),
    onSuccess: (uri) =>
      void shareFile(
        uri,
        toFileName(`${championship.name} ${page?.label}`, "png"),
        "image/png",
      ).catch(reportError),
    onError: (error) => reportError(error),
  });

  return (
    <Screen
      title={t("artwork.title")}
      footer={
        page && (
          <Button
            icon="share-outline"
            label={t(Platform.OS === "web" ? "artwork.download" : "artwork.share")}
            isLoading={isPending}
            onPress={() => frame.current && exportImage(frame.current)}
          />
        )
      }
    >
      <TabStrip
        tabs={templates}
        activeTab={template}
        getLabel={(option) => t(`artwork.${option}`)}
        onChange={setTemplate}
      />
      <ScrollBody>
        {page ? (
          <ArtworkPreview ref={frame} page={page} size={size} theme={ARTWORK_THEMES[themeName]} />
        ) : (
          <EmptyMessage
            icon="image-outline"
            title={t("artwork.emptyTitle")}
            message={t(`artwork.${template}Empty`)}
          />
        )}
        {page && (
          <View className="gap-3">
            {round && (template === "match" || template === "round") && (
              <RoundPicker rounds={rounds} round={round} onChange={setRoundKey} />
            )}
            {pages.length > 1 && (
              <ChipGroup
                isScrollable
                label={t("artwork.image")}
                options={pages}
                getLabel={({ label }) => label}
                value={page}
                onChange={({ key }) => setPageKey(key)}
              />
            )}
            <ChipGroup
              isScrollable
              label={t("artwork.size")}
              options={SIZE_NAMES}
              getLabel={(name) => t(`artwork.${name}`)}
              value={sizeName}
              onChange={setSizeName}
            />
            <ChipGroup
              isScrollable
              label={t("artwork.theme")}
              options={THEME_NAMES}
              getLabel={(name) => t(`artwork.${name}`)}
              value={themeName}
              onChange={setThemeName}
            />
          </View>
        )}
        {page && !championship.isPro && (
          <PlanNotice
            isOwner={championship.viewer.roles.includes("owner")}
            message={t("artwork.watermarkNotice")}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
