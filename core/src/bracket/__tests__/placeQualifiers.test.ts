import fc from "fast-check";
import { createRange } from "../../lib";
import { getBracketSize, getGroupLabel, listSeedOrder } from "../layout";
import type { Qualifier } from "../placementFeasibility";
import { placeQualifiers } from "../placeQualifiers";

type Slots = (Qualifier | null)[];

/** Qualifiers in seed order: by position, with the groups in a random order within each position. */
function generateQualifiers(groupCount: number, advanceCount: number, nextPlacedCount: number) {
  const labelOrder = fc.shuffledSubarray(createRange(groupCount).map(getGroupLabel), {
    minLength: groupCount,
  });
  return fc
    .tuple(...createRange(advanceCount + 1).map(() => labelOrder))
    .map((orders) =>
      orders
        .flatMap((labels, index) =>
          labels.map((groupLabel) => ({ groupLabel, position: index + 1 })),
        )
        .slice(0, groupCount * advanceCount + nextPlacedCount),
    );
}

/** 100 for each first-round match within a group, and 1 for each winner and runner-up in one half. */
function computeCost(slots: Slots) {
  const rematches = slots.filter(
    (slot, index) => index % 2 === 0 && slot?.groupLabel === slots[index + 1]?.groupLabel,
  );
  const leaderKeys = slots.flatMap((slot, index) =>
    slot && slot.position <= 2 ? [slot.groupLabel + (index < slots.length / 2)] : [],
  );
  return 100 * rematches.length + leaderKeys.length - new Set(leaderKeys).size;
}

/** Tries every arrangement, best slots first, and keeps the first of the lowest cost. */
function placeByBruteForce(qualifiers: Qualifier[]) {
  const seedOrder = listSeedOrder(getBracketSize(qualifiers.length));
  const byeCount = seedOrder.length - qualifiers.length;
  const slots: Slots = seedOrder.map(() => null);
  let best = { cost: Infinity, slots };
  function placeSeed(seed: number) {
    if (seed === qualifiers.length && computeCost(slots) < best.cost)
      best = { cost: computeCost(slots), slots: [...slots] };
    for (const standardSeed of createRange(seed < byeCount ? byeCount : qualifiers.length)) {
      const slotIndex = seedOrder.indexOf(standardSeed);
      if (slots[slotIndex] || best.cost === 0) continue;
      slots[slotIndex] = qualifiers[seed];
      placeSeed(seed + 1);
      slots[slotIndex] = null;
    }
  }
  placeSeed(0);
  return best.slots;
}

const SMALL_FORMATS = createRange(7)
  .flatMap((groupIndex) =>
    createRange(4).flatMap((advanceIndex) =>
      createRange(groupIndex + 2).map((nextPlacedCount) => [
        groupIndex + 2,
        advanceIndex + 1,
        nextPlacedCount,
      ]),
    ),
  )
  .filter(
    ([groupCount, advanceCount, nextPlacedCount]) =>
      groupCount * advanceCount + nextPlacedCount <= 10,
  );

test.each(SMALL_FORMATS)(
  "%i groups, %i advancing and %i next-placed match an exhaustive search",
  (groupCount, advanceCount, nextPlacedCount) => {
    fc.assert(
      fc.property(generateQualifiers(groupCount, advanceCount, nextPlacedCount), (qualifiers) => {
        expect(placeQualifiers(qualifiers)).toEqual(placeByBruteForce(qualifiers));
      }),
      { numRuns: 8 },
    );
  },
);

test.each(createRange(25).map((index) => index + 2))(
  "%i groups without next-placed teams never need an exception",
  (groupCount) => {
    const qualifierLists = fc
      .integer({ min: 1, max: Math.min(64, Math.floor(256 / groupCount)) })
      .chain((advanceCount) => generateQualifiers(groupCount, advanceCount, 0));
    fc.assert(
      fc.property(qualifierLists, (qualifiers) => {
        expect(computeCost(placeQualifiers(qualifiers))).toBe(0);
      }),
      { numRuns: 4 },
    );
  },
);

test("byes go to exactly the top seeds", () => {
  const qualifierLists = fc
    .tuple(fc.integer({ min: 1, max: 26 }), fc.integer({ min: 2, max: 4 }), fc.nat(25))
    .chain(([groupCount, advanceCount, extra]) =>
      generateQualifiers(groupCount, advanceCount, extra % groupCount),
    );
  fc.assert(
    fc.property(qualifierLists, (qualifiers) => {
      const slots = placeQualifiers(qualifiers);
      expect(new Set(slots.filter((_, index) => slots[index + 1] === null))).toEqual(
        new Set(qualifiers.slice(0, slots.length - qualifiers.length)),
      );
    }),
    { numRuns: 60 },
  );
});
