import type { TableRow } from "../contract";
import { compareText, hashText, partitionByRank } from "../lib";
import {
  CARD_WEIGHTS,
  getTeamId,
  isBracketStage,
  isCounted,
  type Championship,
  type ChampionshipState,
  type Match,
  type TieBreaker,
} from "../model";
import { computePoints, groupMatchesByTeam, tallyMatches } from "./teamTotals";

export type RankingContext = {
  championship: Championship;
  /** Counted league and group matches. */
  matchesByTeam: Map<string, Match[]>;
  getCardPoints: (teamId: string) => number;
};

type ScalarCriterion = Exclude<TieBreaker, "head_to_head" | "head_to_head_pair">;

export function createRankingContext(state: ChampionshipState): RankingContext {
  const matches = state.matches.filter((match) => isCounted(match) && !isBracketStage(match.stage));
  // Computed on first use: it reads every event, and few ties get as far as cards.
  let cardPoints: Map<string | null, number> | undefined;
  return {
    championship: state.championship,
    matchesByTeam: groupMatchesByTeam(matches),
    getCardPoints: (teamId) => {
      cardPoints ??= sumCardPoints(state, matches);
      return cardPoints.get(teamId) ?? 0;
    },
  };
}

function sumCardPoints(state: ChampionshipState, matches: Match[]): Map<string | null, number> {
  const acceptedIds = new Set(matches.map((match) => match.acceptedReportId));
  const pointsByTeam = new Map<string | null, number>();
  for (const report of state.reports.filter(({ id }) => acceptedIds.has(id))) {
    for (const event of report.events) {
      const teamId = getTeamId(report, event.side);
      pointsByTeam.set(teamId, (pointsByTeam.get(teamId) ?? 0) + CARD_WEIGHTS[event.type]);
    }
  }
  return pointsByTeam;
}

/** Points rank first and the lot last, whatever the configured list says. */
export function listCriteria({ tieBreakers }: Pick<Championship, "tieBreakers">): TieBreaker[] {
  return [
    "points",
    ...tieBreakers.filter((criterion) => criterion !== "points" && criterion !== "draw_lot"),
    "draw_lot",
  ];
}

function isScalar(criterion: TieBreaker): criterion is ScalarCriterion {
  return criterion !== "head_to_head" && criterion !== "head_to_head_pair";
}

/** Higher is better. */
function getCriterionValue(
  row: TableRow,
  criterion: ScalarCriterion,
  context: RankingContext,
): number {
  switch (criterion) {
    case "points":
      return row.points;
    case "wins":
      return row.won;
    case "goal_diff":
      return row.goalDifference;
    case "goals_for":
      return row.goalsFor;
    case "fewest_goals_against":
      return -row.goalsAgainst;
    case "fewest_cards":
      return -context.getCardPoints(row.teamId);
    case "draw_lot":
      return hashText(context.championship.lotSeed + row.teamId);
  }
}

function partitionByHeadToHead(rows: TableRow[], context: RankingContext): TableRow[][] {
  if (rows.length === 1) return [rows];
  const teamIds = new Set<string | null>(rows.map((row) => row.teamId));
  const partitions = partitionByRank(rows, ({ teamId }) => {
    const matches = (context.matchesByTeam.get(teamId) ?? []).filter(
      (match) => teamIds.has(match.homeTeamId) && teamIds.has(match.awayTeamId),
    );
    const tally = tallyMatches(teamId, matches);
    return [
      computePoints(tally, context.championship),
      tally.goalsFor - tally.goalsAgainst,
      tally.goalsFor,
    ];
  });
  // A smaller set that is still level gets a table of its own.
  return partitions.length === 1
    ? partitions
    : partitions.flatMap((partition) => partitionByHeadToHead(partition, context));
}

function partitionByCriterion(
  rows: TableRow[],
  criterion: TieBreaker,
  context: RankingContext,
): TableRow[][] {
  if (isScalar(criterion))
    return partitionByRank(rows, (row) => [getCriterionValue(row, criterion, context)]);
  return criterion === "head_to_head" || rows.length === 2
    ? partitionByHeadToHead(rows, context)
    : [rows];
}

/** Each criterion splits only the rows that the earlier ones left level. */
function applyCriteria<Criterion extends TieBreaker>(
  rows: TableRow[],
  criteria: Criterion[],
  partition: (rows: TableRow[], criterion: Criterion) => TableRow[][],
): TableRow[] {
  if (rows.length === 1) return rows;
  const [criterion, ...remainingCriteria] = criteria;
  if (!criterion) {
    // Several rows remain only if their lot hashes collide.
    const sortedRows = [...rows].sort((left, right) => compareText(left.teamId, right.teamId));
    return sortedRows.map((row, index) => ({ ...row, decidedBy: index > 0 ? "draw_lot" : null }));
  }
  return partition(rows, criterion).flatMap((levelRows, partitionIndex) =>
    applyCriteria(levelRows, remainingCriteria, partition).map((row, rowIndex) => {
      const isBoundary = partitionIndex > 0 && rowIndex === 0 && criterion !== "points";
      return isBoundary ? { ...row, decidedBy: criterion } : row;
    }),
  );
}

export function rankWithinGroup(rows: TableRow[], context: RankingContext): TableRow[] {
  return applyCriteria(rows, listCriteria(context.championship), (levelRows, criterion) =>
    partitionByCriterion(levelRows, criterion, context),
  );
}

/** Ranks teams that hold the same position in different groups, on figures per match. */
export function rankAcrossGroups(rows: TableRow[], context: RankingContext): TableRow[] {
  const unrankedRows = rows.map((row) => ({ ...row, decidedBy: null }));
  return applyCriteria(
    unrankedRows,
    listCriteria(context.championship).filter(isScalar),
    (levelRows, criterion) =>
      partitionByRank(levelRows, (row) => {
        const divisor = criterion === "draw_lot" ? 1 : Math.max(row.played, 1);
        return [getCriterionValue(row, criterion, context) / divisor];
      }),
  );
}
