import { createRange, requireDefined } from "../lib";
import { getBracketSize, listSeedOrder } from "./layout";
import {
  canCompletePlacement,
  REMATCH_COST,
  type Placement,
  type Qualifier,
} from "./placementFeasibility";

/**
 * Returns the qualifier in each bracket slot, top to bottom, with null for a bye.
 *
 * `qualifiers` are in seed order. Byes go to the top seeds. Each seed in turn takes the best
 * standard slot from which the bracket can still be completed at the lowest possible cost.
 */
export function placeQualifiers<Entrant extends Qualifier>(
  qualifiers: readonly Entrant[],
): (Entrant | null)[] {
  const slotCount = getBracketSize(qualifiers.length);
  const seedOrder = listSeedOrder(slotCount);
  const groupCount = new Set(qualifiers.map((qualifier) => qualifier.groupLabel)).size;
  if (groupCount === 1 || slotCount === 2) {
    return seedOrder.map((seed) => qualifiers[seed] ?? null);
  }

  const byeCount = slotCount - qualifiers.length;
  const placement: Placement = { qualifiers, slotCount, slotIndexes: [] };
  const budget = findMinimumCost(placement);
  const standardSlots = createRange(qualifiers.length).map((seed) => seedOrder.indexOf(seed));
  const slots = new Array<Entrant | null>(slotCount).fill(null);

  qualifiers.forEach((qualifier, seed) => {
    const candidates = seed < byeCount ? standardSlots.slice(0, byeCount) : standardSlots;
    const slotIndex = requireDefined(
      candidates.find(
        (candidate) =>
          !slots[candidate] &&
          canCompletePlacement(
            { ...placement, slotIndexes: [...placement.slotIndexes, candidate] },
            budget,
          ),
      ),
      `a slot for seed ${seed}`,
    );
    placement.slotIndexes.push(slotIndex);
    slots[slotIndex] = qualifier;
  });
  return slots;
}

function findMinimumCost(placement: Placement): number {
  let cost = 0;
  while (!canCompletePlacement(placement, cost + REMATCH_COST - 1)) cost += REMATCH_COST;
  while (!canCompletePlacement(placement, cost)) cost += 1;
  return cost;
}
