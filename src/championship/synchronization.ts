import type { ChampionshipCard, ChampionshipView } from "@copaviva/core/contract";
import { findTeamSide } from "@copaviva/core/model";
import type { SharedViewName } from "@copaviva/core/operations";
import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";
import {
  createQueryOptions,
  getSession,
  markScopeOpened,
  queryClient,
  refreshQueries,
  useConnectionStatus,
  useOwnerId,
  useServices,
} from "@/api";
import { getLanguage } from "@/i18n";

/** Lets a burst of writes, or the refetch after the user's own write, finish first. */
const REFRESH_DELAY_MS = 300;
/** Lets the visible tab render before the other tabs' data is fetched. */
const PREFETCH_DELAY_MS = 600;

const OFFLINE_VIEWS: SharedViewName[] = [
  "getStandings",
  "listPlayers",
  "getStats",
  "getBracket",
  "getSuspensions",
  "listAnnouncements",
  "listPhotos",
];

/** Only the visible screen of a foregrounded, connected app talks to the server. */
function useIsActive(): boolean {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useConnectionStatus() === "online" && isScreenFocused && isAppFocused;
}

/** The stream reports the version on every connection, which also catches up after a gap. */
export function useLiveUpdates({ id, version }: ChampionshipView): void {
  const { api } = useServices();
  const isActive = useIsActive();
  const [serverVersion, setServerVersion] = useState(version);

  useEffect(
    () =>
      isActive
        ? api.subscribe(
            id,
            { token: getSession()?.token ?? null, language: getLanguage() },
            setServerVersion,
          )
        : undefined,
    [api, id, isActive],
  );

  const latestVersion = Math.max(serverVersion, version);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => refreshToVersion(id, latestVersion), REFRESH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [id, isActive, latestVersion]);
}

/** The version that each championship's queries were last refreshed for. */
const refreshedVersions = new Map<string, number>();

function refreshToVersion(championshipId: string, version: number): void {
  if (refreshedVersions.get(championshipId) === version) return;
  refreshedVersions.set(championshipId, version);
  void refreshQueries(championshipId);
}

/** Returns a function that loads a championship and its first tab together, not one after the other. */
export function usePagePrefetch(): (championship: ChampionshipCard) => void {
  const { api } = useServices();
  const ownerId = useOwnerId();
  return ({ id: championshipId, format }) => {
    for (const name of [
      "getChampionship",
      format === "knockout" ? "getBracket" : "getStandings",
    ] as const) {
      void queryClient.prefetchQuery(
        createQueryOptions({ api, ownerId, scope: championshipId }, name, { championshipId }),
      );
    }
  };
}

/** Stores every tab's data, and the history of the viewer's own open matches, for offline use. */
export function useOfflinePrefetch({
  id: championshipId,
  version,
  viewer,
}: ChampionshipView): void {
  const { api } = useServices();
  const ownerId = useOwnerId();
  const isActive = useIsActive();
  const ownTeamId = viewer.team?.id;

  useEffect(() => void markScopeOpened(championshipId), [championshipId]);
  useEffect(() => {
    if (!isActive) return undefined;
    const source = { api, ownerId, scope: championshipId };
    async function prefetchViews(): Promise<void> {
      for (const name of OFFLINE_VIEWS)
        void queryClient.prefetchQuery(createQueryOptions(source, name, { championshipId }));
      const matches = await queryClient
        .fetchQuery(createQueryOptions(source, "listMatches", { championshipId }))
        .then(
          ({ items }) => items,
          () => [],
        );
      for (const match of matches) {
        const isOpen = match.status === "reported" || match.status === "disputed";
        if (isOpen && findTeamSide(match, ownTeamId))
          void queryClient.prefetchQuery(
            createQueryOptions(source, "getMatch", { matchId: match.id }),
          );
      }
    }
    const timer = setTimeout(() => void prefetchViews(), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [api, ownerId, championshipId, version, ownTeamId, isActive]);
}
