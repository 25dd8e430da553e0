import type { PlayerView } from "@copaviva/core/contract";
import { removeDuplicates } from "@copaviva/core/lib";
import {
  EMPTY_VERSION,
  pickVersion,
  SIDES,
  Stage,
  type MatchEvent,
  type ResultVersion,
  type SetScore,
  type Side,
} from "@copaviva/core/model";
import { countListedGoals, countSetsWon, needsShootout } from "@copaviva/core/results";
import type { ReportMode } from "@/championship";
import { findLatestReport, type LoadedMatch, type ReportDraft } from "@/match";

export type DraftContent = Omit<ReportDraft, "id">;

/** A roster with a single goalkeeper leaves no doubt about who played. */
function findSoleGoalkeeperId(players: PlayerView[], teamId: string | undefined): string | null {
  const [goalkeeper, another] = players.filter(
    (player) => player.teamId === teamId && player.isGoalkeeper && !player.isRemoved,
  );
  return goalkeeper && !another ? goalkeeper.id : null;
}

export function adoptVersion(source: ResultVersion): Pick<DraftContent, "version" | "manualSides"> {
  return {
    version: {
      ...pickVersion(source),
      homeScore: source.homeScore ?? 0,
      awayScore: source.awayScore ?? 0,
    },
    manualSides: [...SIDES],
  };
}

/** Starts from the author's last version or else the latest one, so that only differences need typing. */
export function createInitialContent(
  match: LoadedMatch,
  mode: ReportMode,
  goalkeeperCandidates: PlayerView[],
): DraftContent {
  const ownSide = mode === "ruling" ? null : match.ownSide;
  const base = (ownSide && findLatestReport(match, ownSide)) ?? findLatestReport(match);
  const { version, manualSides } = adoptVersion(base ?? EMPTY_VERSION);
  if (!base || mode === "confirm") {
    for (const side of ownSide ? [ownSide] : SIDES)
      version[`${side}GoalkeeperId`] ??= findSoleGoalkeeperId(
        goalkeeperCandidates,
        match.teams[side]?.id,
      );
  }
  return { revision: match.revision, note: "", version, manualSides: base ? manualSides : [] };
}

export function patchVersion(content: DraftContent, patch: Partial<ResultVersion>): DraftContent {
  return { ...content, version: { ...content.version, ...patch } };
}

export function setScore(content: DraftContent, side: Side, score: number): DraftContent {
  return {
    ...patchVersion(content, { [`${side}Score`]: score }),
    manualSides: removeDuplicates([...content.manualSides, side]),
  };
}

export function setEvents(content: DraftContent, events: MatchEvent[]): DraftContent {
  const version = { ...content.version, events };
  for (const side of SIDES) {
    if (!content.manualSides.includes(side))
      version[`${side}Score`] = countListedGoals(events, side);
  }
  return { ...content, version };
}

/** Listed sets must add up to the score, so they always set it. */
export function setSetScores(content: DraftContent, sets: SetScore[]): DraftContent {
  if (sets.every((set) => set.home === set.away)) return patchVersion(content, { sets });
  return patchVersion(content, {
    sets,
    homeScore: countSetsWon(sets, "home"),
    awayScore: countSetsWon(sets, "away"),
  });
}

/** Basketball keeps one event per player, whose `count` is their points. */
export function addPoints(events: MatchEvent[], addition: MatchEvent): MatchEvent[] {
  const existing = events.find(
    ({ side, playerId }) => side === addition.side && playerId === addition.playerId,
  );
  return existing
    ? events.map((event) =>
        event === existing ? { ...event, count: event.count + addition.count } : event,
      )
    : [...events, addition];
}

/** Drops a shootout that was typed before the score stopped being level. */
export function toSubmittedVersion({ version }: DraftContent, stage: Stage): ResultVersion {
  return needsShootout(stage, version)
    ? version
    : { ...version, penaltiesHome: null, penaltiesAway: null };
}

export type SectionProps = {
  match: LoadedMatch;
  content: DraftContent;
  onChange: (content: DraftContent) => void;
};
