import type { MatchView, ReportView, TeamSummary } from "@copaviva/core/contract";
import { formatScore, formatScoreNote } from "@copaviva/core/messages";
import { findTeamSide, type MatchEvent, type ResultVersion, type Side } from "@copaviva/core/model";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { isNotFound, useApiQuery, useDraft, type Draft } from "@/api";
import {
  findTeam,
  useChampionship,
  useChampionshipQuery,
  usePlayers,
  type ReportMode,
} from "@/championship";
import { useI18n } from "@/i18n";

/** `hasHistory` is false when the match is known only from the stored schedule. */
export type LoadedMatch = MatchView & {
  hasHistory: boolean;
  teams: Record<Side, TeamSummary | undefined>;
  ownSide: Side | null;
};

/** Falls back to the schedule's entry, so that every match opens at once and offline. */
export function useMatch(matchId: string): {
  match: LoadedMatch | undefined;
  query: UseQueryResult<MatchView>;
} {
  const championship = useChampionship();
  const query = useApiQuery("getMatch", { matchId }, { scope: championship.id, staleTime: 0 });
  const summary = useChampionshipQuery("listMatches").data?.items.find(({ id }) => id === matchId);
  const detail =
    query.data && query.data.revision >= (summary?.revision ?? 0) ? query.data : undefined;
  const view =
    detail ??
    (query.isFetching ? query.data : undefined) ??
    (summary && {
      ...summary,
      championshipId: championship.id,
      acceptedReportId: null,
      reports: [],
    });
  if (!view || isNotFound(query.error)) return { match: undefined, query };
  const teams = {
    home: findTeam(championship, view.homeTeamId),
    away: findTeam(championship, view.awayTeamId),
  };
  return {
    query,
    match: {
      ...view,
      teams,
      hasHistory: view === query.data || view.status === "scheduled",
      ownSide: findTeamSide(view, championship.viewer.team?.id),
    },
  };
}

export function findLatestReport({ reports }: MatchView, side?: Side): ReportView | undefined {
  return reports.filter((report) => !report.isVoid && (!side || report.side === side)).at(-1);
}

/** The version that the scoreboard shows: accepted or awaiting confirmation, but not a disputed one. */
export function findDisplayedReport(match: MatchView): ReportView | undefined {
  return match.status === "disputed" ? undefined : findLatestReport(match);
}

export function formatSets({ sets }: ResultVersion): string {
  return sets.map(({ home, away }) => `${home}–${away}`).join(", ");
}

/** The score with its shootout, since a captain who confirms one confirms both. */
export function useResultFormatter(): (version: ResultVersion) => string {
  const { language } = useI18n();
  const { modality } = useChampionship();
  return (version) => {
    const note = formatScoreNote(version, modality, language);
    return note ? `${formatScore(version)} (${note})` : formatScore(version);
  };
}

export type ReportDraft = {
  /** Replaced on every edit, so that only an identical resend counts as a repeat. */
  id: string;
  /** The revision of the match that the author has seen. */
  revision: number;
  version: ResultVersion;
  note: string;
  /** The sides whose score was set by hand. The others follow the listed goals. */
  manualSides: Side[];
};

/** A draft belongs to a pairing, and is dropped once the history shows that the server accepted it. */
export function useReportDraft(match: MatchView, mode: ReportMode): Draft<ReportDraft> {
  const draft = useDraft<ReportDraft>(
    ["report", match.id, match.homeTeamId, match.awayTeamId, mode].join(":"),
  );
  const wasReceived = match.reports.some(({ id }) => id === draft.value?.id);
  const discardDraft = useEffectEvent(draft.discard);
  useEffect(() => {
    if (wasReceived) discardDraft();
  }, [wasReceived]);
  return draft;
}

export function useEventDescriber(): (event: MatchEvent) => { title: string; detail: string } {
  const { t } = useI18n();
  const players = usePlayers();
  const getName = (playerId: string | null): string =>
    players.find(({ id }) => id === playerId)?.name ?? t("match.unknownScorer");
  return ({ type, playerId, assistPlayerId, count }) => ({
    title: count > 1 ? `${getName(playerId)} (${count})` : getName(playerId),
    detail: [
      type !== "goal" && t(`match.${type}`),
      assistPlayerId && t("match.assistBy", { name: getName(assistPlayerId) }),
    ]
      .filter(Boolean)
      .join(),
  });
}

export function sortByMinute(events: MatchEvent[]): MatchEvent[] {
  const getSortKey = ({ minute }: MatchEvent): number => minute ?? Number.MAX_SAFE_INTEGER;
  return [...events].sort((left, right) => getSortKey(left) - getSortKey(right));
}
