import { synchronizeBracket } from "../bracket";
import {
  patchChampionship,
  type ChampionshipState,
  type ChampionshipStatus,
  type CommandContext,
  type CommandResult,
} from "../model";
import { createNotification } from "../notifications";
import { computeStandings } from "../standings";

export function publishChampionship(
  state: ChampionshipState,
  context: CommandContext,
): CommandResult {
  const { status, registration, ownerId } = state.championship;
  if (status !== "draft") return { state };
  const published = patchChampionship(state, { status: "registration" });
  // Invite-mode championships are never advertised, not even to the organizer's followers.
  if (registration === "invite") return { state: published };
  const params = { organizer: state.participantNames[ownerId] ?? "" };
  return {
    state: published,
    notifications: [
      createNotification(published, context, {
        type: "championship_published",
        params,
        followTargetId: ownerId,
      }),
    ],
  };
}

function deriveStatus({ championship, matches }: ChampionshipState): ChampionshipStatus {
  if (championship.status === "draft") return "draft";
  if (matches.length === 0) return "registration";
  return matches.every((match) => match.status === "validated") ? "finished" : "in_progress";
}

/** Recomputes all that is derived from results: bracket slots, status and champion. */
export function deriveProgress(
  initialState: ChampionshipState,
  context: CommandContext,
  resetLater: boolean,
): Required<Omit<CommandResult, "reminders">> {
  const {
    state,
    notifications,
    championTeamId: bracketWinnerId,
  } = synchronizeBracket(initialState, context, resetLater);
  const status = deriveStatus(state);
  let championTeamId = null;
  if (status === "finished") {
    championTeamId =
      state.championship.format === "round_robin"
        ? (computeStandings(state).groups[0]?.rows[0]?.teamId ?? null)
        : bracketWinnerId;
  }
  return { state: patchChampionship(state, { status, championTeamId }), notifications };
}
