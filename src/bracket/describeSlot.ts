import type { BracketNode, ChampionshipView, TeamSummary } from "@copaviva/core/contract";
import { TERMS } from "@copaviva/core/messages";
import { findWinningSide, getShootoutScore, type Side } from "@copaviva/core/model";
import { findTeam } from "@/championship";
import type { Translator } from "@/i18n";

type SlotDescription = {
  team: TeamSummary | undefined;
  name: string;
  score: string;
  isDimmed: boolean;
};

/** One line of a bracket node, worded the same on screen and in artwork. */
export function describeSlot(
  championship: ChampionshipView,
  node: BracketNode,
  side: Side,
  { t, language }: Translator,
): SlotDescription {
  const { match, [side]: slot } = node;
  if (slot.type !== "team") {
    const name =
      slot.type === "group_position"
        ? t("bracket.groupPosition", {
            count: slot.position,
            ordinal: true,
            group: slot.groupLabel,
          })
        : TERMS[slot.type][language];
    return { team: undefined, name, score: "", isDimmed: true };
  }
  const team = findTeam(championship, slot.teamId);
  const shootoutScore = match && getShootoutScore(match, side);
  return {
    team,
    name: team?.name ?? "",
    score: `${match?.[`${side}Score`] ?? ""}${shootoutScore === null ? "" : ` (${shootoutScore})`}`,
    isDimmed: match?.status === "validated" && findWinningSide(match) !== side,
  };
}
