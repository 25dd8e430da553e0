import { MODALITY_NAMES } from "@copaviva/core/messages";
import type { Format } from "@copaviva/core/model";
import { router } from "expo-router";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { BoardTab } from "@/board";
import { BracketTab } from "@/bracket";
import { useChampionship } from "@/championship";
import { Screen, TabStrip } from "@/components/ui";
import { GalleryTab } from "@/gallery";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { ScheduleTab } from "@/schedule";
import { StatisticsTab } from "@/stats";
import { TableTab } from "@/table";
import { ChampionshipBanner } from "./ChampionshipBanner";
import { ChampionshipMenu } from "./ChampionshipMenu";

const TAB_COMPONENTS = {
  table: TableTab,
  schedule: ScheduleTab,
  stats: StatisticsTab,
  bracket: BracketTab,
  board: BoardTab,
  gallery: GalleryTab,
};

type Tab = keyof typeof TAB_COMPONENTS;

const TABS_BY_FORMAT: Record<Format, [Tab, ...Tab[]]> = {
  round_robin: ["table", "schedule", "stats", "board", "gallery"],
  knockout: ["bracket", "schedule", "stats", "board", "gallery"],
  groups_knockout: ["table", "schedule", "stats", "bracket", "board", "gallery"],
};

export function ChampionshipScreen({ tab: requestedTab }: { tab?: string }): ReactElement {
  const { t, language } = useI18n();
  const { name, modality, city, format } = useChampionship();
  const tabs = TABS_BY_FORMAT[format];
  const activeTab = tabs.find((tab) => tab === requestedTab) ?? tabs[0];
  const TabContent: ComponentType<{ header: ReactNode }> = TAB_COMPONENTS[activeTab];
  return (
    <Screen
      title={name}
      subtitle={`${MODALITY_NAMES[modality][language]} · ${city}`}
      action={<ChampionshipMenu />}
      onBack={() => goBack()}
    >
      <TabStrip
        tabs={tabs}
        activeTab={activeTab}
        getLabel={(tab) => t(`championship.${tab}`)}
        onChange={(tab) => router.setParams({ tab })}
      />
      <TabContent header={activeTab === tabs[0] && <ChampionshipBanner />} />
    </Screen>
  );
}
