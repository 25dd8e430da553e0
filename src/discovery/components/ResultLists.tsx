import type { Coordinates } from "@copaviva/core/discovery";
import type { Modality } from "@copaviva/core/model";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useApiQuery } from "@/api";
import { ChampionshipListCard } from "@/championship";
import { EmptyMessage, ListBody, QueryView } from "@/components/ui";
import { useI18n } from "@/i18n";

export function NearbyList(
  search: Coordinates & { radiusKm: number; modality?: Modality },
): ReactElement {
  const { t, language } = useI18n();
  return (
    <QueryView query={useApiQuery("listNearby", search)}>
      {({ items }) => (
        <ListBody
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <ChampionshipListCard
              championship={item}
              tags={[
                `${item.distanceKm.toLocaleString(language, { maximumFractionDigits: 1 })} km`,
              ]}
            />
          )}
          ListEmptyComponent={
            <EmptyMessage
              icon="compass-outline"
              title={t("discovery.emptyTitle")}
              message={t("discovery.emptyMessage")}
              action={{ label: t("home.create"), onPress: () => router.push("/create") }}
            />
          }
        />
      )}
    </QueryView>
  );
}

export function NameSearchList(search: { query: string; modality?: Modality }): ReactElement {
  const { t } = useI18n();
  return (
    <QueryView query={useApiQuery("searchChampionships", search)}>
      {({ items }) => (
        <ListBody
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <ChampionshipListCard championship={item} />}
          ListEmptyComponent={
            <EmptyMessage
              icon="search-outline"
              title={t("discovery.noMatchTitle")}
              message={t("discovery.noMatchMessage")}
              action={{ label: t("registration.haveCode"), onPress: () => router.push("/invite") }}
            />
          }
        />
      )}
    </QueryView>
  );
}
