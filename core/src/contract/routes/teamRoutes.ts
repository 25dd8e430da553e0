import { z } from "zod";
import { LIMITS, WITHDRAWAL_POLICIES } from "../../model";
import { codeField, nameField, noteField } from "../fields";
import { correctionInput, creationInput, playerInput, rosterInput } from "../inputs";
import { createListSchema, type RouteTable } from "../route";
import { linkView, teamDetailView, teamView } from "../views/championshipViews";
import { playerDetailView, playerView, standingsView } from "../views/rankingViews";

export const teamRoutes = {
  listTeams: {
    method: "GET",
    path: "/championships/:championshipId/teams",
    summary: "List the teams and requests that the viewer may see",
    isPublic: true,
    output: createListSchema(teamView),
  },
  addTeam: {
    method: "POST",
    path: "/championships/:championshipId/teams",
    summary: "Add an approved team without a captain",
    input: creationInput.extend({ name: nameField }),
    output: teamView,
  },
  importTeams: {
    method: "POST",
    path: "/championships/:championshipId/teams/import",
    summary: "Add teams and players, skipping those that already exist",
    input: z.object({
      teams: z
        .array(z.object({ name: nameField, players: rosterInput.default([]) }))
        .min(1)
        .max(LIMITS.teams),
    }),
    output: createListSchema(teamView),
  },
  registerTeam: {
    method: "POST",
    path: "/championships/:championshipId/registrations",
    summary: "Ask to join with a team",
    input: creationInput.extend({
      name: nameField,
      inviteCode: codeField.optional(),
      formAnswers: z.record(z.string(), z.union([noteField, z.number()]).nullable()).default({}),
    }),
    output: teamView,
  },
  getTeam: {
    method: "GET",
    path: "/teams/:teamId",
    summary: "Get a team and its roster",
    isPublic: true,
    output: teamDetailView,
  },
  renameTeam: {
    method: "PATCH",
    path: "/teams/:teamId",
    summary: "Rename a team",
    input: z.object({ name: nameField }),
    output: teamView,
  },
  removeTeam: {
    method: "DELETE",
    path: "/teams/:teamId",
    summary: "Remove a team, or cancel one's own request",
  },
  approveTeam: {
    method: "POST",
    path: "/teams/:teamId/approve",
    summary: "Approve a request",
    output: teamView,
  },
  rejectTeam: {
    method: "POST",
    path: "/teams/:teamId/reject",
    summary: "Reject a request",
    output: teamView,
  },
  previewWithdrawal: {
    method: "GET",
    path: "/teams/:teamId/withdrawal-preview",
    summary: "Show the table under each policy; empty once the team is in the bracket",
    output: createListSchema(
      z.object({ policy: z.enum(WITHDRAWAL_POLICIES), standings: standingsView }),
    ),
  },
  withdrawTeam: {
    method: "POST",
    path: "/teams/:teamId/withdraw",
    summary: "Withdraw a team",
    input: correctionInput.extend({ policy: z.enum(WITHDRAWAL_POLICIES) }),
    output: teamView,
  },
  setTeamLogo: {
    method: "PUT",
    path: "/teams/:teamId/logo",
    summary: "Set the team's logo",
    upload: "logo",
    output: teamView,
  },
  removeTeamLogo: {
    method: "DELETE",
    path: "/teams/:teamId/logo",
    summary: "Remove the team's logo",
  },
  createCaptainLink: {
    method: "POST",
    path: "/teams/:teamId/captain-link",
    summary: "Create a single-use link that makes its holder the captain",
    output: linkView,
  },
  listPlayers: {
    method: "GET",
    path: "/championships/:championshipId/players",
    summary: "List the approved teams' players with their totals",
    isPublic: true,
    output: createListSchema(playerView),
  },
  addPlayer: {
    method: "POST",
    path: "/teams/:teamId/players",
    summary: "Add a player",
    input: playerInput.extend(creationInput.shape),
    output: playerDetailView,
  },
  importPlayers: {
    method: "POST",
    path: "/teams/:teamId/players/import",
    summary: "Add players, skipping those already on the roster",
    input: z.object({ players: rosterInput.min(1) }),
    output: teamDetailView,
  },
  getPlayer: {
    method: "GET",
    path: "/players/:playerId",
    summary: "Get a player and their matches",
    isPublic: true,
    output: playerDetailView,
  },
  updatePlayer: {
    method: "PATCH",
    path: "/players/:playerId",
    summary: "Edit a player",
    input: playerInput.partial(),
    output: playerDetailView,
  },
  removePlayer: {
    method: "DELETE",
    path: "/players/:playerId",
    summary: "Take a player off the roster, keeping their statistics",
  },
  createPlayerLink: {
    method: "POST",
    path: "/players/:playerId/link",
    summary: "Create a single-use link that ties the player to an account",
    output: linkView,
  },
  unlinkPlayer: {
    method: "DELETE",
    path: "/players/:playerId/link",
    summary: "Detach the player from their account",
  },
} as const satisfies RouteTable;
