import { requireStaff } from "../access";
import { computeBracket } from "../bracket";
import type { CommandInput, RouteOutput } from "../contract";
import { DomainError } from "../messages";
import {
  findTeamSide,
  getOppositeSide,
  getTeamId,
  isAbsent,
  isBracketStage,
  updateRow,
  WITHDRAWAL_POLICIES,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
  type Match,
  type Outcome,
  type Side,
  type WithdrawalPolicy,
} from "../model";
import { createBroadcast } from "../notifications";
import { appendOutcomeRuling } from "../results";
import { computeStandings } from "../standings";
import { requireApprovedTeam } from "./teamRules";

function isInBracket(state: ChampionshipState, teamId: string): boolean {
  const entrySlots =
    computeBracket(state).rounds[0]?.nodes.flatMap((node) => [node.home, node.away]) ?? [];
  return entrySlots.some((slot) => slot.type === "team" && slot.teamId === teamId);
}

/** The outcome that `match` must have once `side` withdraws, or null if it stays as it is. */
function findWithdrawalOutcome(
  state: ChampionshipState,
  match: Match,
  side: Side,
  policy: WithdrawalPolicy,
): Outcome | null {
  if (policy === "void_all") return "void";
  if (policy === "keep_played" && match.status === "validated") return null;
  const opponentSide = getOppositeSide(side);
  const opponent = state.teams.find((team) => team.id === getTeamId(match, opponentSide));
  if (opponent?.withdrawal === "void_all") return null;
  return isAbsent(match, opponentSide) ? "both_absent" : `${side}_absent`;
}

export function withdrawTeam(
  state: ChampionshipState,
  context: CommandContext,
  { teamId, policy }: Pick<CommandInput<"withdrawTeam">, "teamId" | "policy">,
): CommandResult {
  const team = requireApprovedTeam(state, teamId);
  if (team.withdrawal !== null) throw new DomainError("team_withdrawn");
  if (state.championship.status === "draft") throw new DomainError("not_published");
  if (state.matches.length === 0) throw new DomainError("fixtures_required");

  const notifications = createBroadcast(state, context, {
    type: "team_removed",
    params: { team: team.name },
  });
  // In the bracket, progression awards the walkover as soon as the opponent is known.
  if (isInBracket(state, teamId))
    return { state: updateRow(state, "teams", teamId, { withdrawal: "bracket" }), notifications };

  let nextState = updateRow(state, "teams", teamId, { withdrawal: policy });
  for (const match of state.matches) {
    const side = isBracketStage(match.stage) ? null : findTeamSide(match, teamId);
    const outcome = side && findWithdrawalOutcome(state, match, side, policy);
    if (outcome && outcome !== match.outcome)
      nextState = appendOutcomeRuling(nextState, context, match, { outcome, isAutomatic: false });
  }
  return { state: nextState, notifications };
}

export function previewWithdrawal(
  state: ChampionshipState,
  context: CommandContext,
  { teamId }: { teamId: string },
): RouteOutput<"previewWithdrawal"> {
  requireStaff(state, context);
  if (isInBracket(state, teamId)) return { items: [] };
  return {
    items: WITHDRAWAL_POLICIES.map((policy) => ({
      policy,
      standings: computeStandings(withdrawTeam(state, context, { teamId, policy }).state),
    })),
  };
}
