import { sumBy } from "../lib";

// A partial placement can be completed if the unplaced teams can be divided between the two halves
// of the bracket. Within a half, a group can avoid meeting itself exactly when it has no more teams
// than there are unfilled first-round matches, so the search is over halves and never over slots.

export type Qualifier = { groupLabel: string; position: number };

/** `slotIndexes[seed]` is the slot of each qualifier placed so far. */
export type Placement = {
  qualifiers: readonly Qualifier[];
  slotCount: number;
  slotIndexes: number[];
};

/** One first-round match within a group outweighs any number of same-half pairs, which cost 1. */
export const REMATCH_COST = 100;

type Half = 0 | 1;
const HALVES: Half[] = [0, 1];

/** Counts of teams that have a bye and of teams that play in the first round. */
type TeamCounts = { byes: number; players: number };

type GroupSummary = {
  /** The winner and runner-up; `half` is null while unplaced. */
  leaders: { half: Half | null; hasBye: boolean }[];
  otherUnplaced: TeamCounts;
  /** Placed teams that still lack an opponent, by half. */
  unpaired: [number, number];
};

/** How many of a group's unplaced teams go to the top half, and the cost of that division. */
type Division = TeamCounts & { cost: number };

type PlacementSummary = {
  groups: GroupSummary[];
  topVacancies: TeamCounts;
  unfilledMatches: [number, number];
  rematchCount: number;
};

export function canCompletePlacement(placement: Placement, budget: number): boolean {
  const { groups, topVacancies, unfilledMatches, rematchCount } = summarizePlacement(placement);
  const remainingBudget = budget - rematchCount * REMATCH_COST;
  if (remainingBudget < 0) return false;
  const divisionsByGroup = groups.map((group) =>
    listDivisions(group, unfilledMatches).filter(({ cost }) => cost <= remainingBudget),
  );
  return (
    divisionsByGroup.every((divisions) => divisions.length > 0) &&
    canFillTopHalf(divisionsByGroup, topVacancies, remainingBudget)
  );
}

function summarizePlacement({ qualifiers, slotCount, slotIndexes }: Placement): PlacementSummary {
  const byeCount = slotCount - qualifiers.length;
  // Standard seeds alternate between the halves as top, bottom, bottom, top.
  const topByeCount = Math.floor((byeCount + 3) / 4) + Math.floor(byeCount / 4);
  const unfilledMatches: [number, number] = [
    slotCount / 4 - topByeCount,
    slotCount / 4 - (byeCount - topByeCount),
  ];
  const topVacancies = { byes: topByeCount, players: 2 * unfilledMatches[0] };
  const groupLabelBySlot = new Map(
    slotIndexes.map((slotIndex, seed) => [slotIndex, qualifiers[seed]?.groupLabel]),
  );
  const groups = new Map<string, GroupSummary>();
  let rematchCount = 0;

  qualifiers.forEach(({ groupLabel, position }, seed) => {
    const group = groups.get(groupLabel) ?? {
      leaders: [],
      otherUnplaced: { byes: 0, players: 0 },
      unpaired: [0, 0],
    };
    groups.set(groupLabel, group);
    const hasBye = seed < byeCount;
    const countName = hasBye ? "byes" : "players";
    const slotIndex = slotIndexes[seed];
    if (slotIndex === undefined) {
      if (position <= 2) group.leaders.push({ half: null, hasBye });
      else group.otherUnplaced[countName] += 1;
      return;
    }
    const half = slotIndex < slotCount / 2 ? 0 : 1;
    if (position <= 2) group.leaders.push({ half, hasBye });
    if (half === 0) topVacancies[countName] -= 1;
    if (hasBye) return;
    const isHomeSlot = slotIndex % 2 === 0;
    const opponentLabel = groupLabelBySlot.get(isHomeSlot ? slotIndex + 1 : slotIndex - 1);
    if (opponentLabel === undefined) group.unpaired[half] += 1;
    else if (isHomeSlot) {
      unfilledMatches[half] -= 1;
      if (opponentLabel === groupLabel) rematchCount += 1;
    }
  });
  return { groups: [...groups.values()], topVacancies, unfilledMatches, rematchCount };
}

function listDivisions(
  { leaders, otherUnplaced, unpaired }: GroupSummary,
  unfilledMatches: [number, number],
): Division[] {
  const playerCount =
    otherUnplaced.players + leaders.filter(({ half, hasBye }) => half === null && !hasBye).length;
  const divisions: Division[] = [];
  for (const leaderDivision of listLeaderDivisions(leaders)) {
    for (let otherPlayers = 0; otherPlayers <= otherUnplaced.players; otherPlayers += 1) {
      const players = leaderDivision.players + otherPlayers;
      const rematchCount =
        Math.max(0, players + unpaired[0] - unfilledMatches[0]) +
        Math.max(0, playerCount - players + unpaired[1] - unfilledMatches[1]);
      for (let otherByes = 0; otherByes <= otherUnplaced.byes; otherByes += 1) {
        divisions.push({
          players,
          byes: leaderDivision.byes + otherByes,
          cost: leaderDivision.cost + rematchCount * REMATCH_COST,
        });
      }
    }
  }
  return divisions;
}

function listLeaderDivisions(leaders: GroupSummary["leaders"]): Division[] {
  const assignments = leaders.reduce<Half[][]>(
    (partials, leader) =>
      partials.flatMap((partial) =>
        (leader.half === null ? HALVES : [leader.half]).map((half) => [...partial, half]),
      ),
    [[]],
  );
  return assignments.map((halves) => {
    const enteringTop = leaders.filter(
      (leader, index) => leader.half === null && halves[index] === 0,
    );
    const byes = enteringTop.filter((leader) => leader.hasBye).length;
    return {
      byes,
      players: enteringTop.length - byes,
      cost: halves.length === 2 && halves[0] === halves[1] ? 1 : 0,
    };
  });
}

/** Depth-first search for one division per group that fills the top half exactly, within `budget`. */
function canFillTopHalf(
  divisionsByGroup: Division[][],
  vacancies: TeamCounts,
  budget: number,
): boolean {
  const canSupplyByes = createRangeCheck(divisionsByGroup, ({ byes }) => byes);
  const canSupplyPlayers = createRangeCheck(divisionsByGroup, ({ players }) => players);
  const failedStates = new Set<string>();

  function searchFrom(
    groupIndex: number,
    byes: number,
    players: number,
    remainingBudget: number,
  ): boolean {
    if (
      remainingBudget < 0 ||
      !canSupplyByes(groupIndex, byes) ||
      !canSupplyPlayers(groupIndex, players)
    )
      return false;
    const divisions = divisionsByGroup[groupIndex];
    if (!divisions) return true;
    const stateKey = [groupIndex, byes, players, remainingBudget].join();
    if (failedStates.has(stateKey)) return false;
    failedStates.add(stateKey);
    return divisions.some((division) =>
      searchFrom(
        groupIndex + 1,
        byes - division.byes,
        players - division.players,
        remainingBudget - division.cost,
      ),
    );
  }
  return searchFrom(0, vacancies.byes, vacancies.players, budget);
}

/** Tells whether the groups from `groupIndex` on can add up to `count`. */
function createRangeCheck(
  divisionsByGroup: Division[][],
  getCount: (division: Division) => number,
): (groupIndex: number, count: number) => boolean {
  const ranges = divisionsByGroup
    .map((divisions) => divisions.map(getCount))
    .map((counts) => ({ min: Math.min(...counts), max: Math.max(...counts) }));
  return (groupIndex, count) => {
    const remaining = ranges.slice(groupIndex);
    return (
      count >= sumBy(remaining, ({ min }) => min) && count <= sumBy(remaining, ({ max }) => max)
    );
  };
}
