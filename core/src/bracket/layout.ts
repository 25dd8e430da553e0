import { requireDefined } from "../lib";
import type { FormatSettings, Stage } from "../model";

const STAGE_BY_SLOT_COUNT: Record<number, Stage> = {
  2: "final",
  4: "sf",
  8: "qf",
  16: "r16",
  32: "r32",
  64: "r64",
  128: "r128",
  256: "r256",
};

export function getBracketSize(entrantCount: number): number {
  return 2 ** Math.ceil(Math.log2(Math.max(entrantCount, 2)));
}

export function getBracketStage(slotCount: number): Stage {
  return requireDefined(STAGE_BY_SLOT_COUNT[slotCount], `the stage for slotCount ${slotCount}`);
}

/** The 0-based seed in each slot, top to bottom. For 8 slots: 0, 7, 3, 4, 1, 6, 2, 5. */
export function listSeedOrder(slotCount: number): number[] {
  if (slotCount === 1) return [0];
  return listSeedOrder(slotCount / 2).flatMap((seed) => [seed, slotCount - 1 - seed]);
}

export function countQualifiers({
  groupCount,
  advancePerGroup,
  bestNextPlaced,
}: FormatSettings): number {
  return (groupCount ?? 0) * (advancePerGroup ?? 0) + bestNextPlaced;
}

export function countBracketEntrants(settings: FormatSettings, teamCount: number): number {
  if (settings.format === "round_robin") return 0;
  return settings.format === "knockout" ? teamCount : countQualifiers(settings);
}

export function getGroupLabel(groupIndex: number): string {
  return String.fromCharCode("A".charCodeAt(0) + groupIndex);
}
