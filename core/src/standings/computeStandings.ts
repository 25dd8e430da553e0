import type { StandingsView, TableRow } from "../contract";
import { compareText, groupBy, isDefined, sumBy } from "../lib";
import { listApprovedTeams, type ChampionshipState, type Team } from "../model";
import {
  createRankingContext,
  rankAcrossGroups,
  rankWithinGroup,
  type RankingContext,
} from "./ranking";
import { computePoints, computeTeamTotals, tallyMatches } from "./teamTotals";

/** A team that withdraws after reaching the bracket keeps the position that took it there. */
function canQualify(team: Team): boolean {
  return team.withdrawal === null || team.withdrawal === "bracket";
}

function createRow(state: ChampionshipState, team: Team, context: RankingContext): TableRow {
  const matches = context.matchesByTeam.get(team.id) ?? [];
  const adjustedPoints = sumBy(state.adjustments, ({ teamId, points }) =>
    teamId === team.id ? points : 0,
  );
  const tally = tallyMatches(team.id, matches);
  return {
    teamName: team.name,
    points: computePoints(tally, state.championship) + adjustedPoints,
    position: 0,
    decidedBy: null,
    qualifies: false,
    isWithdrawn: team.withdrawal !== null,
    ...computeTeamTotals(team.id, matches, tally),
  };
}

export function computeStandings(state: ChampionshipState): StandingsView {
  const { format, bestNextPlaced } = state.championship;
  const advanceCount = state.championship.advancePerGroup ?? 0;
  const context = createRankingContext(state);
  const rankTeams = (teams: Team[]): TableRow[] =>
    rankWithinGroup(
      teams.map((team) => createRow(state, team, context)),
      context,
    );

  const tableTeams = format === "knockout" ? [] : listApprovedTeams(state);
  const groups = [...groupBy(tableTeams, (team) => team.groupLabel)]
    .map(([label, teams]) => ({
      label,
      eligibleRows: rankTeams(teams.filter(canQualify)),
      withdrawnRows: rankTeams(teams.filter((team) => !canQualify(team))),
    }))
    .sort((left, right) => compareText(left.label ?? "", right.label ?? ""));

  const drawnGroups = groups.filter((group) => group.label !== null);
  const nextPlaced =
    bestNextPlaced === 0
      ? []
      : rankAcrossGroups(
          drawnGroups.map((group) => group.eligibleRows[advanceCount]).filter(isDefined),
          context,
        );
  const qualifiedRows = [
    ...drawnGroups.flatMap((group) => group.eligibleRows.slice(0, advanceCount)),
    ...nextPlaced.slice(0, bestNextPlaced),
  ];
  const qualifiedIds = new Set(qualifiedRows.map((row) => row.teamId));
  const assignPositions = (rows: TableRow[]): TableRow[] =>
    rows.map((row, index) => ({
      ...row,
      position: index + 1,
      qualifies: qualifiedIds.has(row.teamId),
    }));

  return {
    groups: groups.map(({ label, eligibleRows, withdrawnRows }) => ({
      label,
      rows: assignPositions([...eligibleRows, ...withdrawnRows]),
    })),
    nextPlaced: assignPositions(nextPlaced),
    adjustments: [...state.adjustments],
  };
}
