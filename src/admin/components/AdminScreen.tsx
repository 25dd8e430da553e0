import type { MatchSummary } from "@copaviva/core/contract";
import { CHAMPIONSHIP_STATUS_NAMES, formatRound } from "@copaviva/core/messages";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  getChampionshipHref,
  MatchCard,
  useChampionship,
  useChampionshipQuery,
} from "@/championship";
import {
  Crest,
  ListBody,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  SectionLabel,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { AdminMenu } from "./AdminMenu";
import { NextStepCard } from "./NextStepCard";

function AdminOverview({ matches }: { matches: MatchSummary[] }): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const pendingRequestCount =
    useChampionshipQuery("listTeams").data?.items.filter(({ status }) => status === "pending")
      .length ?? 0;
  const queue = [
    ...matches.filter(({ status }) => status === "disputed"),
    ...matches.filter(({ status }) => status === "reported"),
  ];
  return (
    <ListBody
      data={queue}
      keyExtractor={(match) => match.id}
      renderItem={({ item }) => <MatchCard match={item} caption={formatRound(item, language)} />}
      header={
        <>
          {championship.viewer.canManage ? (
            <NextStepCard matches={matches} pendingRequestCount={pendingRequestCount} />
          ) : (
            <Notice icon="lock-closed" message={t("admin.readOnly")} />
          )}
          <RowGroup>
            <ListRow
              title={t("championship.open")}
              subtitle={CHAMPIONSHIP_STATUS_NAMES[championship.status][language]}
              leading={<Crest subject={championship} size={40} />}
              onPress={() => router.dismissTo(getChampionshipHref(championship.id))}
            />
          </RowGroup>
          {queue.length > 0 && (
            <View className="pt-3">
              <SectionLabel title={t("admin.queue")} />
            </View>
          )}
        </>
      }
      footer={<AdminMenu pendingRequestCount={pendingRequestCount} />}
    />
  );
}

export function AdminScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen title={t("admin.title")}>
      <QueryView query={useChampionshipQuery("listMatches")}>
        {({ items }) => <AdminOverview matches={items} />}
      </QueryView>
    </Screen>
  );
}
