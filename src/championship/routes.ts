import { router, type Href } from "expo-router";
import { useChampionship } from "./context";

export type AdminPage =
  | "teams"
  | "import"
  | "invite"
  | "draw"
  | "schedule"
  | "adjustments"
  | "settings"
  | "moderators"
  | "sponsors";

export type ReportMode = "result" | "confirm" | "ruling";

export const ARTWORK_TEMPLATES = ["match", "standings", "scorers", "round", "bracket"] as const;

export type ArtworkTemplate = (typeof ARTWORK_TEMPLATES)[number];

export type ArtworkParams = { template?: ArtworkTemplate; roundKey?: string; matchId?: string };

export function getChampionshipHref(championshipId: string): Href {
  return `/championship/${championshipId}`;
}

export function getAdminHref(championshipId: string, page?: AdminPage): Href {
  return page
    ? `/championship/${championshipId}/admin/${page}`
    : `/championship/${championshipId}/admin`;
}

export function getMatchHref(championshipId: string, matchId: string): Href {
  return `/championship/${championshipId}/match/${matchId}`;
}

type ChampionshipNavigation = Record<
  "openMatch" | "openTeam" | "openPlayer" | "openPhoto" | "openRosterImport" | "openWithdrawal",
  (id: string) => void
> & {
  openReport: (matchId: string, mode: ReportMode) => void;
  openAdmin: (page?: AdminPage) => void;
  openArtwork: (params: ArtworkParams) => void;
};

export function useChampionshipNavigation(): ChampionshipNavigation {
  const { id } = useChampionship();
  return {
    openMatch: (matchId) => router.push(getMatchHref(id, matchId)),
    openReport: (matchId, mode) =>
      router.push(`/championship/${id}/match/${matchId}/report?mode=${mode}`),
    openTeam: (teamId) => router.push(`/championship/${id}/team/${teamId}`),
    openRosterImport: (teamId) => router.push(`/championship/${id}/team/${teamId}/import`),
    openWithdrawal: (teamId) => router.push(`/championship/${id}/team/${teamId}/withdraw`),
    openPlayer: (playerId) => router.push(`/championship/${id}/player/${playerId}`),
    openPhoto: (photoId) => router.push(`/championship/${id}/photo/${photoId}`),
    openAdmin: (page) => router.push(getAdminHref(id, page)),
    openArtwork: (params) =>
      router.push({
        pathname: "/championship/[championshipId]/artwork",
        params: { championshipId: id, ...params },
      }),
  };
}
