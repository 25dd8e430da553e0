import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import {
  AppText,
  Badge,
  Button,
  Card,
  Crest,
  ProgressBar,
  ScreenBackground,
  TrophyMark,
  Wordmark,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { updatePreferences } from "@/lib/preferences";

const PAGES = ["fixtures", "results", "artwork"] as const;
const SAMPLE_TEAMS = ["Unidos da Vila", "Real Pinheiros", "Estrela do Norte"];

function SampleRows({ figures }: { figures: number[] }): ReactElement[] {
  return SAMPLE_TEAMS.slice(0, figures.length).map((name, index) => (
    <View key={name} className="flex-row items-center gap-3">
      <Crest subject={{ name }} size={36} />
      <AppText variant="button" className="flex-1">
        {name}
      </AppText>
      <AppText variant="figure" color="action">
        {figures[index]}
      </AppText>
    </View>
  ));
}

function Illustration({ page }: { page: (typeof PAGES)[number] }): ReactElement {
  const { t } = useI18n();
  if (page === "fixtures")
    return (
      <Card>
        <SampleRows figures={[19, 16, 12]} />
      </Card>
    );
  if (page === "results") {
    return (
      <Card>
        <SampleRows figures={[3, 1]} />
        <View className="flex-row">
          <Badge tint="positive" label={t("intro.confirmed")} />
        </View>
      </Card>
    );
  }
  return (
    <View className="items-center gap-2 rounded-card bg-brand-500 p-6">
      <TrophyMark size={72} />
      <AppText variant="title">{SAMPLE_TEAMS[0]}</AppText>
    </View>
  );
}

export function IntroScreen(): ReactElement {
  const { t } = useI18n();
  const [pageIndex, setPageIndex] = useState(0);
  const page = PAGES[pageIndex] ?? PAGES[0];
  const isLastPage = pageIndex === PAGES.length - 1;
  const finishIntro = (): void => updatePreferences({ hasSeenIntro: true });
  return (
    <ScreenBackground>
      <View className="flex-row items-center justify-between px-5 pt-2">
        <Wordmark />
        <Button isCompact variant="ghost" label={t("intro.skip")} onPress={finishIntro} />
      </View>
      <ScrollView contentContainerClassName="grow justify-center gap-8 p-5">
        <View aria-hidden>
          <Illustration page={page} />
        </View>
        <View className="gap-3">
          <AppText role="heading" variant="title">
            {t(`intro.${page}Title`)}
          </AppText>
          <AppText color="muted">{t(`intro.${page}Message`)}</AppText>
        </View>
      </ScrollView>
      <View className="gap-5 p-5">
        <ProgressBar
          label={t("common.step", { current: pageIndex + 1, total: PAGES.length })}
          fraction={(pageIndex + 1) / PAGES.length}
        />
        <Button
          label={t(isLastPage ? "intro.start" : "common.next")}
          onPress={isLastPage ? finishIntro : () => setPageIndex(pageIndex + 1)}
        />
      </View>
    </ScreenBackground>
  );
}
