import { canReadAdmin, findOwnPlayer, requireProPlan, requireRow } from "../access";
import type { CommandInput, LinkView } from "../contract";
import { DomainError } from "../messages";
import {
  createRowBase,
  deleteRows,
  insertRows,
  LIMITS,
  updateRow,
  type AccessContext,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
  type SingleUseLink,
} from "../model";
import { requireApprovedTeam, requireSingleCaptaincy } from "./teamRules";

/** A new link for a team or player revokes the previous one. Moderator links are independent. */
function insertLink(
  state: ChampionshipState,
  context: CommandContext,
  { id, kind, targetId }: Pick<SingleUseLink, "id" | "kind" | "targetId">,
): CommandResult {
  const withoutPrevious = deleteRows(
    state,
    "links",
    (link) => targetId !== null && link.targetId === targetId,
  );
  return {
    state: insertRows(withoutPrevious, "links", [
      {
        ...createRowBase(state, context, id),
        kind,
        targetId,
        createdBy: context.userId,
        usedBy: null,
      },
    ]),
  };
}

function requireModeratorVacancy(state: ChampionshipState, context: AccessContext): void {
  requireProPlan(context);
  if (state.moderators.length >= LIMITS.moderators)
    throw new DomainError("moderator_limit", { limit: LIMITS.moderators });
}

export function createCaptainLink(
  state: ChampionshipState,
  context: CommandContext,
  { id, teamId }: CommandInput<"createCaptainLink">,
): CommandResult {
  requireApprovedTeam(state, teamId);
  return insertLink(state, context, { id, kind: "captain", targetId: teamId });
}

export function createPlayerLink(
  state: ChampionshipState,
  context: CommandContext,
  { id, playerId }: CommandInput<"createPlayerLink">,
): CommandResult {
  const player = requireRow(state, "players", playerId);
  requireApprovedTeam(state, player.teamId);
  if (player.removedAt !== null) throw new DomainError("not_found");
  if (player.userId !== null) throw new DomainError("player_already_linked");
  return insertLink(state, context, { id, kind: "player", targetId: playerId });
}

export function createModeratorLink(
  state: ChampionshipState,
  context: CommandContext,
  { id }: CommandInput<"createModeratorLink">,
): CommandResult {
  requireModeratorVacancy(state, context);
  return insertLink(state, context, { id, kind: "moderator", targetId: null });
}

/** Someone who loses a role must not be able to return through a link that they made. */
export function revokeLinksCreatedBy(
  state: ChampionshipState,
  userId: string | null,
): ChampionshipState {
  if (canReadAdmin(state, userId)) return state;
  return deleteRows(state, "links", (link) => link.createdBy === userId && link.usedBy === null);
}

/** The user who redeemed a link may present it again, which makes a retry safe. */
export function requireLinkHolder(
  state: ChampionshipState,
  { userId }: AccessContext,
  { linkId }: { linkId: string },
): void {
  const { usedBy } = requireRow(state, "links", linkId);
  if (usedBy !== null && usedBy !== userId) throw new DomainError("link_used");
}

export function redeemLink(
  initialState: ChampionshipState,
  context: CommandContext,
  { linkId }: CommandInput<"redeemLink">,
): CommandResult {
  const { userId } = context;
  const link = requireRow(initialState, "links", linkId);
  if (link.usedBy !== null) return { state: initialState };
  const state = updateRow(initialState, "links", linkId, { usedBy: userId });
  switch (link.kind) {
    case "captain": {
      const team = requireRow(state, "teams", link.targetId);
      requireSingleCaptaincy(state, { id: team.id, captainId: userId });
      return {
        state: revokeLinksCreatedBy(
          updateRow(state, "teams", team.id, { captainId: userId }),
          team.captainId,
        ),
      };
    }
    case "player":
      if (findOwnPlayer(state, userId)) throw new DomainError("account_already_linked");
      return {
        state: updateRow(state, "players", requireRow(state, "players", link.targetId).id, {
          userId,
        }),
      };
    case "moderator":
      if (canReadAdmin(state, userId)) throw new DomainError("already_staff");
      requireModeratorVacancy(state, context);
      return {
        state: insertRows(state, "moderators", [{ ...createRowBase(state, context), userId }]),
      };
  }
}

export function getLinkView(state: ChampionshipState, linkId: string): LinkView {
  const { id, kind, targetId, championshipId } = requireRow(state, "links", linkId);
  const player = state.players.find((candidate) => candidate.id === targetId);
  const team = state.teams.find((candidate) => candidate.id === (player?.teamId ?? targetId));
  return {
    id,
    kind,
    championshipId,
    championshipName: state.championship.name,
    isPublished: state.championship.status !== "draft",
    teamName: team?.name ?? null,
    playerName: player?.name ?? null,
  };
}
