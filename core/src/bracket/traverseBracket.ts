import type { Bracket, BracketNode, BracketSlot } from "../contract";
import { createRange, requireDefined } from "../lib";
import {
  findWinningSide,
  getOppositeSide,
  isBracketStage,
  type ChampionshipState,
  type Match,
  type Side,
  type Stage,
} from "../model";
import { toMatchSummary } from "../results";
import { listEntrySlots } from "./entrySlots";
import { getBracketStage } from "./layout";

/** Receives a match with the slots that earlier results give it, and returns the match to use. */
type MatchVisitor = (match: Match, slots: Record<Side, BracketSlot>) => Match;

export function getSlotTeamId(slot: BracketSlot): string | null {
  return slot.type === "team" ? slot.teamId : null;
}

function getExitSlot(node: BracketNode, exit: "winner" | "loser"): BracketSlot {
  if (!node.match) return node.home.type === "bye" ? node.away : node.home;
  if (node.match.status !== "validated") return { type: "undecided" };
  const winningSide = findWinningSide(node.match);
  if (!winningSide) return { type: "vacant" };
  return node[exit === "winner" ? winningSide : getOppositeSide(winningSide)];
}

/** Derives every slot from the results, visiting each match after those that feed it. */
export function traverseBracket(state: ChampionshipState, visitMatch: MatchVisitor): Bracket {
  const bracketMatches = state.matches.filter((match) => isBracketStage(match.stage));
  if (bracketMatches.length === 0) return { rounds: [], thirdPlace: null, championTeamId: null };
  const matchesByKey = new Map(
    bracketMatches.map((match) => [`${match.stage} ${match.indexInRound}`, match]),
  );

  function createNode(stage: Stage, index: number, roundSlots: BracketSlot[]): BracketNode {
    const upperSlot = requireDefined(roundSlots[2 * index], "the upper slot");
    const lowerSlot = requireDefined(roundSlots[2 * index + 1], "the lower slot");
    const match = matchesByKey.get(`${stage} ${index}`);
    // A correction that only swaps the seeds of two opponents must not undo their match.
    const keepsReversedSides =
      match &&
      match.status !== "scheduled" &&
      match.homeTeamId === getSlotTeamId(lowerSlot) &&
      match.awayTeamId === getSlotTeamId(upperSlot);
    const nodeSlots = keepsReversedSides
      ? { home: lowerSlot, away: upperSlot }
      : { home: upperSlot, away: lowerSlot };
    return { ...nodeSlots, match: match ? toMatchSummary(visitMatch(match, nodeSlots)) : null };
  }

  const rounds: Bracket["rounds"] = [];
  let slots = listEntrySlots(state);
  while (slots.length > 1) {
    const stage = getBracketStage(slots.length);
    const nodes = createRange(slots.length / 2).map((index) => createNode(stage, index, slots));
    rounds.push({ stage, nodes });
    slots = nodes.map((node) => getExitSlot(node, "winner"));
  }

  const semiFinals = rounds.at(-2)?.nodes ?? [];
  const hasThirdPlace = bracketMatches.some((match) => match.stage === "third");
  const thirdPlace = hasThirdPlace
    ? createNode(
        "third",
        0,
        semiFinals.map((node) => getExitSlot(node, "loser")),
      )
    : null;
  const [champion] = slots;
  return { rounds, thirdPlace, championTeamId: champion?.type === "team" ? champion.teamId : null };
}

export function computeBracket(state: ChampionshipState): Bracket {
  return traverseBracket(state, (match) => match);
}
