import type { BracketSlot, GroupTable } from "../contract";
import { createRange, groupBy } from "../lib";
import { listApprovedTeams, type Championship, type ChampionshipState } from "../model";
import { computeStandings, createRankingContext, rankAcrossGroups } from "../standings";
import { countQualifiers, getBracketSize, getGroupLabel, listSeedOrder } from "./layout";
import type { Qualifier } from "./placementFeasibility";
import { placeQualifiers } from "./placeQualifiers";

const CROSSED_GROUP_COUNTS = [2, 4, 8, 16];

/** The first-round slots of the bracket, top to bottom. */
export function listEntrySlots(state: ChampionshipState): BracketSlot[] {
  if (state.championship.format === "knockout") {
    const seededTeams = listApprovedTeams(state).sort(
      (left, right) => (left.seed ?? 0) - (right.seed ?? 0),
    );
    return arrangeBySeed(seededTeams.map((team) => ({ type: "team", teamId: team.id })));
  }
  const pattern = findFixedPattern(state.championship);
  const isGroupStageComplete = state.matches.every(
    (match) => match.stage !== "group" || match.status === "validated",
  );
  if (!isGroupStageComplete) {
    return (
      pattern ??
      arrangeBySeed(
        createRange(countQualifiers(state.championship)).map(() => ({ type: "undecided" })),
      )
    );
  }
  const { groups } = computeStandings(state);
  return pattern
    ? pattern.map((slot) => resolveGroupPosition(slot, groups))
    : seedQualifiers(state, groups);
}

function arrangeBySeed(seeds: BracketSlot[]): BracketSlot[] {
  return listSeedOrder(getBracketSize(seeds.length)).map((seed) => seeds[seed] ?? { type: "bye" });
}

/** The slots when they depend on group positions alone, and so can be shown in advance. */
function findFixedPattern(championship: Championship): BracketSlot[] | null {
  const { groupCount, advancePerGroup, bestNextPlaced } = championship;
  const createSlot = (position: number, groupIndex: number): BracketSlot => ({
    type: "group_position",
    position,
    groupLabel: getGroupLabel(groupIndex),
  });
  if (groupCount === 1)
    return arrangeBySeed(
      createRange(countQualifiers(championship)).map((index) => createSlot(index + 1, 0)),
    );
  if (
    !groupCount ||
    !CROSSED_GROUP_COUNTS.includes(groupCount) ||
    advancePerGroup !== 2 ||
    bestNextPlaced > 0
  )
    return null;
  const evenIndexes = createRange(groupCount / 2).map((index) => 2 * index);
  return [
    ...evenIndexes.flatMap((index) => [createSlot(1, index), createSlot(2, index + 1)]),
    ...evenIndexes.flatMap((index) => [createSlot(1, index + 1), createSlot(2, index)]),
  ];
}

function resolveGroupPosition(slot: BracketSlot, groups: GroupTable[]): BracketSlot {
  if (slot.type !== "group_position") return slot;
  const row = groups.find((group) => group.label === slot.groupLabel)?.rows[slot.position - 1];
  return row?.qualifies ? { type: "team", teamId: row.teamId } : { type: "vacant" };
}

function seedQualifiers(state: ChampionshipState, groups: GroupTable[]): BracketSlot[] {
  const context = createRankingContext(state);
  const groupLabels = new Map(state.teams.map((team) => [team.id, team.groupLabel]));
  const qualifiedRows = groups
    .flatMap((group) => group.rows.filter((row) => row.qualifies))
    .sort((left, right) => left.position - right.position);
  const entrants: (Qualifier & { slot: BracketSlot })[] = [
    ...groupBy(qualifiedRows, (row) => row.position).values(),
  ]
    .flatMap((rows) => rankAcrossGroups(rows, context))
    .map(({ teamId, position }) => ({
      position,
      groupLabel: groupLabels.get(teamId) ?? "",
      slot: { type: "team", teamId },
    }));
  // Slots that withdrawals left empty are the last seeds and belong to no real group.
  while (entrants.length < countQualifiers(state.championship)) {
    entrants.push({
      position: 1,
      groupLabel: `vacant-${entrants.length}`,
      slot: { type: "vacant" },
    });
  }
  return placeQualifiers(entrants).map((entrant) => entrant?.slot ?? { type: "bye" });
}
