import { z } from "zod";
import { nameField } from "../fields";
import { correctionInput, creationInput, settingsInput } from "../inputs";
import { createListSchema, type RouteTable } from "../route";
import { championshipView, inviteView, linkView, moderatorView } from "../views/championshipViews";

const newChampionshipInput = settingsInput
  .partial({
    groupCount: true,
    advancePerGroup: true,
    bestNextPlaced: true,
    thirdPlace: true,
    walkoverScore: true,
    suspensionsEnabled: true,
    yellowCardLimit: true,
    membersOnly: true,
    formFields: true,
  })
  .extend(creationInput.shape);

export const championshipRoutes = {
  createChampionship: {
    method: "POST",
    path: "/championships",
    summary: "Create a draft",
    input: newChampionshipInput,
    output: championshipView,
  },
  getChampionship: {
    method: "GET",
    path: "/championships/:championshipId",
    summary: "Get a championship and the viewer's access to it",
    isPublic: true,
    output: championshipView,
  },
  updateChampionship: {
    method: "PATCH",
    path: "/championships/:championshipId",
    summary: "Edit the settings",
    input: settingsInput.partial().extend(correctionInput.shape),
    output: championshipView,
  },
  deleteChampionship: {
    method: "DELETE",
    path: "/championships/:championshipId",
    summary: "Delete a championship with its teams, matches, media and follows",
    output: championshipView,
  },
  publishChampionship: {
    method: "POST",
    path: "/championships/:championshipId/publish",
    summary: "Publish a draft",
    output: championshipView,
  },
  copyChampionship: {
    method: "POST",
    path: "/championships/:championshipId/copies",
    summary: "Copy settings, form, teams and rosters into a new draft",
    input: creationInput.extend({ name: nameField }),
    output: championshipView,
  },
  setChampionshipLogo: {
    method: "PUT",
    path: "/championships/:championshipId/logo",
    summary: "Set the championship's logo",
    upload: "logo",
    output: championshipView,
  },
  removeChampionshipLogo: {
    method: "DELETE",
    path: "/championships/:championshipId/logo",
    summary: "Remove the championship's logo",
  },
  streamEvents: {
    method: "GET",
    path: "/championships/:championshipId/events",
    summary: "Receive {version} on connecting and after each change",
    isPublic: true,
    contentType: "text/event-stream",
    output: z.string(),
  },
  replaceInviteCode: {
    method: "POST",
    path: "/championships/:championshipId/invite-code",
    summary: "Replace the invite code",
    output: championshipView,
  },
  getInvite: {
    method: "GET",
    path: "/invites/:inviteCode",
    summary: "Get the name and form behind an invite code",
    isPublic: true,
    output: inviteView,
  },
  getLink: {
    method: "GET",
    path: "/links/:linkId",
    summary: "Describe a single-use link",
    isPublic: true,
    output: linkView,
  },
  redeemLink: {
    method: "POST",
    path: "/links/:linkId/redeem",
    summary: "Take the role that a single-use link offers",
    output: linkView,
  },
  listModerators: {
    method: "GET",
    path: "/championships/:championshipId/moderators",
    summary: "List the moderators",
    output: createListSchema(moderatorView),
  },
  createModeratorLink: {
    method: "POST",
    path: "/championships/:championshipId/moderator-link",
    summary: "Create a single-use link for a new moderator",
    output: linkView,
  },
  removeModerator: {
    method: "DELETE",
    path: "/moderators/:moderatorId",
    summary: "Remove a moderator",
  },
} as const satisfies RouteTable;
