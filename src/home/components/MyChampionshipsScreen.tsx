import type { DashboardEntry } from "@copaviva/core/contract";
import { formatRound, getScoreTerm } from "@copaviva/core/messages";
import { MODALITY_RULES } from "@copaviva/core/model";
import { router } from "expo-router";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { View } from "react-native";
import { ACCOUNT_QUERY_OPTIONS, useApiQuery } from "@/api";
import { BaseMatchCard, ChampionshipListCard, getMatchHref, usePagePrefetch } from "@/championship";
import {
  Button,
  EmptyMessage,
  IconButton,
  ListBody,
  QueryView,
  Section,
  SectionLabel,
  TabScreen,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { InboxButton } from "@/notifications";
import { TaskSection } from "./TaskSection";

/** The first championships of the list are the likeliest to be opened next. */
const PREFETCH_COUNT = 3;

function NextMatchSection({ entries }: { entries: DashboardEntry[] }): ReactElement | null {
  const { t, language } = useI18n();
  const getStartMs = ({ nextMatch }: DashboardEntry): number =>
    nextMatch?.scheduledAt ? Date.parse(nextMatch.scheduledAt) : Number.MAX_SAFE_INTEGER;
  const [entry] = entries
    .filter(({ nextMatch }) => nextMatch)
    .sort((left, right) => getStartMs(left) - getStartMs(right));
  const match = entry?.nextMatch;
  if (!match) return null;
  return (
    <Section title={t("home.nextMatch")}>
      <BaseMatchCard
        match={match}
        teams={{ home: match.homeTeam, away: match.awayTeam }}
        championship={entry}
        caption={`${entry.name} · ${formatRound(match, language)}`}
        onPress={() => router.push(getMatchHref(entry.id, match.id))}
      />
    </Section>
  );
}

function EntryCard({ entry }: { entry: DashboardEntry }): ReactElement {
  const { t, language } = useI18n();
  const {
    viewer: { roles, team },
    player,
    modality,
  } = entry;
  const tags: string[] = roles.map((role) => t(`home.${role}`));
  if (team && team.status !== "approved") tags.push(t(`home.${team.status}`));
  const scoring =
    player && MODALITY_RULES[modality].hasScorers
      ? ` · ${getScoreTerm("unit", modality, language)}: ${player.goals}`
      : "";
  return (
    <ChampionshipListCard
      championship={entry}
      tags={tags}
      detail={
        player
          ? `${player.name} · ${t("common.matchCount", { count: player.matches })}${scoring}`
          : undefined
      }
    />
  );
}

export function MyChampionshipsScreen(): ReactElement {
  const { t } = useI18n();
  const query = useApiQuery("listMyChampionships", {}, ACCOUNT_QUERY_OPTIONS);
  const prefetchPage = useEffectEvent(usePagePrefetch());
  useEffect(
    () => query.data?.items.slice(0, PREFETCH_COUNT).forEach((entry) => prefetchPage(entry)),
    [query.data],
  );
  const createAction = {
    label: t("home.create"),
    icon: "add",
    onPress: () => router.push("/create"),
  } as const;
  return (
    <TabScreen
      title={t("home.title")}
      action={
        <View className="flex-row gap-2">
          <IconButton {...createAction} variant="translucent" label={t("wizard.title")} />
          <InboxButton />
        </View>
      }
    >
      <QueryView query={query}>
        {({ items }) => (
          <ListBody
            data={items}
            keyExtractor={(entry) => entry.id}
            renderItem={({ item }) => <EntryCard entry={item} />}
            header={
              items.length > 0 && (
                <View className="gap-6 pt-1">
                  <TaskSection entries={items} />
                  <NextMatchSection entries={items} />
                  <SectionLabel title={t("following.championships")} />
                </View>
              )
            }
            ListEmptyComponent={
              <EmptyMessage
                icon="trophy-outline"
                title={t("home.emptyTitle")}
                message={t("home.emptyMessage")}
              />
            }
            footer={
              <View className="gap-2">
                <Button {...createAction} />
                <Button
                  variant="ghost"
                  label={t("registration.haveCode")}
                  onPress={() => router.push("/invite")}
                />
              </View>
            }
          />
        )}
      </QueryView>
    </TabScreen>
  );
}
