import { requireRow } from "../access";
import type { BracketSlot } from "../contract";
import { DomainError } from "../messages";
import {
  listTeamIds,
  type ChampionshipState,
  type CommandContext,
  type Match,
  type Outcome,
  type OutgoingNotification,
  type Side,
} from "../model";
import { createNotification, describeMatch, findCaptainId } from "../notifications";
import { appendOutcomeRuling, resetMatch } from "../results";
import { getSlotTeamId, traverseBracket } from "./traverseBracket";

type Progression = {
  state: ChampionshipState;
  notifications: OutgoingNotification[];
  championTeamId: string | null;
};

/** The walkover owed once both slots are decided and at least one is withdrawn or vacant. */
function findForcedOutcome(
  state: ChampionshipState,
  { home, away }: Record<Side, BracketSlot>,
): Outcome | null {
  if (![home, away].every((slot) => slot.type === "team" || slot.type === "vacant")) return null;
  const isMissing = (slot: BracketSlot): boolean =>
    slot.type !== "team" || requireRow(state, "teams", slot.teamId).withdrawal !== null;
  if (isMissing(home)) return isMissing(away) ? "both_absent" : "home_absent";
  return isMissing(away) ? "away_absent" : null;
}

/**
 * Makes every bracket match agree with the results before it. Refuses to discard reports
 * unless `resetLater` is set.
 */
export function synchronizeBracket(
  initialState: ChampionshipState,
  context: CommandContext,
  resetLater: boolean,
): Progression {
  let state = initialState;
  const discardedMatches: Match[] = [];

  const { championTeamId } = traverseBracket(initialState, (match, slots) => {
    const teams = { homeTeamId: getSlotTeamId(slots.home), awayTeamId: getSlotTeamId(slots.away) };
    const outcome = findForcedOutcome(state, slots);
    const isAutomatic =
      match.outcome !== null && requireRow(state, "reports", match.acceptedReportId).isAutomatic;
    const hasOtherTeams =
      teams.homeTeamId !== match.homeTeamId || teams.awayTeamId !== match.awayTeamId;
    let currentMatch = match;

    if (hasOtherTeams || (isAutomatic && outcome === null)) {
      if (match.status !== "scheduled" && !isAutomatic) discardedMatches.push(match);
      state = resetMatch(state, match, teams);
      currentMatch = requireRow(state, "matches", match.id);
    }
    if (outcome && currentMatch.status !== "validated") {
      state = appendOutcomeRuling(state, context, currentMatch, { outcome, isAutomatic: true });
      currentMatch = requireRow(state, "matches", match.id);
    }
    return currentMatch;
  });

  if (discardedMatches.length > 0 && !resetLater) {
    const matches = discardedMatches.map((match) => ({
      id: match.id,
      name: describeMatch(state, match),
    }));
    throw new DomainError(
      "later_matches_reported",
      { matches: matches.map(({ name }) => name).join("; ") },
      { matches },
    );
  }
  const notifications = discardedMatches.map((match) =>
    createNotification(state, context, {
      type: "result_reset",
      match,
      recipientIds: listTeamIds(match).map((teamId) => findCaptainId(state, teamId)),
    }),
  );
  return { state, notifications, championTeamId };
}
