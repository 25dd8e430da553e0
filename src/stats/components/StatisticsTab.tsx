import type { StatsView } from "@copaviva/core/contract";
import { MODALITY_RULES } from "@copaviva/core/model";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  findTeam,
  ShareButtons,
  useChampionship,
  useChampionshipNavigation,
  useChampionshipQuery,
} from "@/championship";
import {
  AppText,
  ChipGroup,
  Crest,
  EmptyMessage,
  GroupedRow,
  ListBody,
  ListRow,
  QueryView,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { listRankings, type RankingEntry } from "../rankings";
import { Highlights } from "./Highlights";

function RankingRow({
  entry: { rank, teamId, playerId, name, figure, detail },
}: {
  entry: RankingEntry;
}): ReactElement {
  const team = findTeam(useChampionship(), teamId);
  const { openPlayer, openTeam } = useChampionshipNavigation();
  return (
    <ListRow
      title={name ?? team?.name ?? ""}
      subtitle={[playerId && team?.name, detail].filter(Boolean).join(" · ")}
      onPress={() => (playerId ? openPlayer(playerId) : openTeam(teamId))}
      leading={
        <>
          <AppText variant="tag" color="muted" className="min-w-4 text-center">
            {rank}
          </AppText>
          <Crest subject={team} />
        </>
      }
      trailing={
        <AppText variant="header" color="action">
          {figure}
        </AppText>
      }
    />
  );
}

function Rankings({ stats }: { stats: StatsView }): ReactElement {
  const translation = useI18n();
  const { t } = translation;
  const { modality } = useChampionship();
  const [selectedKey, setSelectedKey] = useState<string>();
  const rankings = listRankings(stats, modality, translation);
  const ranking = rankings.find(({ key }) => key === selectedKey) ?? rankings[0];
  const entries = ranking?.listEntries() ?? [];
  return (
    <>
      <ListBody
        data={entries}
        hasGaps={false}
        keyExtractor={(entry) => entry.playerId ?? entry.teamId}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={entries.length}>
            <RankingRow entry={item} />
          </GroupedRow>
        )}
        header={
          <View className="gap-6">
            <Highlights highlights={stats.highlights} />
            <ChipGroup
              isScrollable
              label={t("stats.ranking")}
              options={rankings}
              getLabel={({ title }) => title}
              value={ranking}
              onChange={({ key }) => setSelectedKey(key)}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyMessage
            icon="create-outline"
            title={t("stats.emptyRankingTitle")}
            message={t("stats.emptyRankingMessage")}
          />
        }
      />
      {MODALITY_RULES[modality].hasScorers && <ShareButtons artwork={{ template: "scorers" }} />}
    </>
  );
}

export function StatisticsTab(): ReactElement {
  const { t } = useI18n();
  return (
    <QueryView query={useChampionshipQuery("getStats")}>
      {(stats) =>
        stats.playedCount > 0 ? (
          <Rankings stats={stats} />
        ) : (
          <EmptyMessage
            icon="stats-chart-outline"
            title={t("stats.emptyTitle")}
            message={t("stats.emptyMessage")}
            action={{
              label: t("admin.openSchedule"),
              variant: "secondary",
              onPress: () => router.setParams({ tab: "schedule" }),
            }}
          />
        )
      }
    </QueryView>
  );
}
