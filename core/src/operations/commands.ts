import {
  requireOwner,
  requirePlayerManager,
  requireRow,
  requireStaff,
  requireTeamManager,
} from "../access";
import {
  createInviteCode,
  getChampionship,
  publishChampionship,
  removeModerator,
  updateChampionship,
} from "../championship";
import {
  addPhoto,
  addSponsor,
  postAnnouncement,
  toPhotoView,
  toSponsorView,
  updateAnnouncement,
} from "../content";
import type { CommandInput, RouteName, RouteOutput } from "../contract";
import { generateFixtures } from "../fixtures";
import {
  deleteRows,
  patchChampionship,
  updateRow,
  type ChampionshipState,
  type CollectionName,
  type CommandContext,
  type CommandResult,
} from "../model";
import { getMatch, listMatches, requireReportSide, submitReport } from "../results";
import { applySchedule, postponeRound, updateMatch } from "../schedule";
import { addAdjustment } from "../standings";
import { getPlayerDetail } from "../stats";
import * as teams from "../teams";
import type { Guard } from "./views";

type Step<Name extends RouteName, Result> = (
  state: ChampionshipState,
  context: CommandContext,
  input: CommandInput<Name>,
) => Result;

type Command<Name extends RouteName> = {
  authorize: Guard<Name>;
  /** `run` is skipped when this collection already holds the input's id. */
  creates?: CollectionName;
  run: Step<Name, CommandResult>;
  /** Builds the answer from the state after the command. */
  respond: Step<Name, RouteOutput<Name>>;
};

function respondEmpty(): void {}

function deleteRow(state: ChampionshipState, name: CollectionName, id: string): CommandResult {
  return { state: deleteRows(state, name, (row) => row.id === id) };
}

const definitions = {
  updateChampionship: {
    authorize: requireStaff,
    run: updateChampionship,
    respond: getChampionship,
  },
  publishChampionship: {
    authorize: requireStaff,
    run: publishChampionship,
    respond: getChampionship,
  },
  replaceInviteCode: {
    authorize: requireStaff,
    run: (state, context) => ({
      state: patchChampionship(state, { inviteCode: createInviteCode(context) }),
    }),
    respond: getChampionship,
  },
  setChampionshipLogo: {
    authorize: requireStaff,
    run: (state, _, { file }) => ({ state: patchChampionship(state, { logo: file }) }),
    respond: getChampionship,
  },
  removeChampionshipLogo: {
    authorize: requireStaff,
    run: (state) => ({ state: patchChampionship(state, { logo: null }) }),
    respond: respondEmpty,
  },

  createModeratorLink: {
    authorize: requireOwner,
    run: teams.createModeratorLink,
    respond: (state, _, { id }) => teams.getLinkView(state, id),
  },
  createCaptainLink: {
    authorize: requireTeamManager,
    run: teams.createCaptainLink,
    respond: (state, _, { id }) => teams.getLinkView(state, id),
  },
  createPlayerLink: {
    authorize: requirePlayerManager,
    run: teams.createPlayerLink,
    respond: (state, _, { id }) => teams.getLinkView(state, id),
  },
  redeemLink: {
    authorize: teams.requireLinkHolder,
    run: teams.redeemLink,
    respond: (state, _, { linkId }) => teams.getLinkView(state, linkId),
  },
  removeModerator: { authorize: requireOwner, run: removeModerator, respond: respondEmpty },

  addTeam: {
    authorize: requireStaff,
    creates: "teams",
    run: teams.addTeam,
    respond: (state, context, { id }) => teams.getTeam(state, context, { teamId: id }),
  },
  registerTeam: {
    authorize: teams.requireApplicant,
    creates: "teams",
    run: teams.registerTeam,
    respond: (state, context, { id }) => teams.getTeam(state, context, { teamId: id }),
  },
  importTeams: { authorize: requireStaff, run: teams.importTeams, respond: teams.listTeams },
  approveTeam: { authorize: requireStaff, run: teams.approveTeam, respond: teams.getTeam },
  rejectTeam: { authorize: requireStaff, run: teams.rejectTeam, respond: teams.getTeam },
  renameTeam: { authorize: requireTeamManager, run: teams.renameTeam, respond: teams.getTeam },
  removeTeam: { authorize: requireTeamManager, run: teams.removeTeam, respond: respondEmpty },
  withdrawTeam: { authorize: requireStaff, run: teams.withdrawTeam, respond: teams.getTeam },
  setTeamLogo: {
    authorize: requireTeamManager,
    run: (state, _, { teamId, file }) => ({
      state: updateRow(state, "teams", teamId, { logo: file }),
    }),
    respond: teams.getTeam,
  },
  removeTeamLogo: {
    authorize: requireTeamManager,
    run: (state, _, { teamId }) => ({ state: updateRow(state, "teams", teamId, { logo: null }) }),
    respond: respondEmpty,
  },

  addPlayer: {
    authorize: requireTeamManager,
    creates: "players",
    run: teams.addPlayer,
    respond: teams.getAddedPlayer,
  },
  importPlayers: {
    authorize: requireTeamManager,
    run: teams.importPlayers,
    respond: teams.getTeamWithRoster,
  },
  updatePlayer: {
    authorize: requirePlayerManager,
    run: teams.updatePlayer,
    respond: (state, _, { playerId }) => getPlayerDetail(state, playerId),
  },
  removePlayer: { authorize: requirePlayerManager, run: teams.removePlayer, respond: respondEmpty },
  unlinkPlayer: {
    authorize: teams.requireLinkedUserOrManager,
    run: (state, _, { playerId }) => ({
      state: updateRow(state, "players", playerId, { userId: null }),
    }),
    respond: respondEmpty,
  },

  generateFixtures: { authorize: requireStaff, run: generateFixtures, respond: listMatches },
  submitReport: { authorize: requireReportSide, run: submitReport, respond: getMatch },
  updateMatch: { authorize: requireStaff, run: updateMatch, respond: getMatch },
  applySchedule: { authorize: requireStaff, run: applySchedule, respond: listMatches },
  postponeRound: { authorize: requireStaff, run: postponeRound, respond: listMatches },
  addAdjustment: {
    authorize: requireStaff,
    creates: "adjustments",
    run: addAdjustment,
    respond: (state, _, { id }) => requireRow(state, "adjustments", id),
  },
  removeAdjustment: {
    authorize: requireStaff,
    run: (state, _, { adjustmentId }) => deleteRow(state, "adjustments", adjustmentId),
    respond: respondEmpty,
  },

  postAnnouncement: {
    authorize: requireStaff,
    creates: "announcements",
    run: postAnnouncement,
    respond: (state, _, { id }) => requireRow(state, "announcements", id),
  },
  updateAnnouncement: {
    authorize: requireStaff,
    run: updateAnnouncement,
    respond: (state, _, { announcementId }) => requireRow(state, "announcements", announcementId),
  },
  deleteAnnouncement: {
    authorize: requireStaff,
    run: (state, _, { announcementId }) => deleteRow(state, "announcements", announcementId),
    respond: respondEmpty,
  },
  uploadPhoto: {
    authorize: requireStaff,
    creates: "photos",
    run: addPhoto,
    respond: (state, context, { id }) => toPhotoView(requireRow(state, "photos", id), context),
  },
  deletePhoto: {
    authorize: requireStaff,
    run: (state, _, { photoId }) => deleteRow(state, "photos", photoId),
    respond: respondEmpty,
  },
  addSponsor: {
    authorize: requireStaff,
    creates: "sponsors",
    run: addSponsor,
    respond: (state, context, { id }) => toSponsorView(requireRow(state, "sponsors", id), context),
  },
  setSponsorLogo: {
    authorize: requireStaff,
    run: (state, _, { sponsorId, file }) => ({
      state: updateRow(state, "sponsors", sponsorId, { logo: file }),
    }),
    respond: (state, context, { sponsorId }) =>
      toSponsorView(requireRow(state, "sponsors", sponsorId), context),
  },
  removeSponsor: {
    authorize: requireStaff,
    run: (state, _, { sponsorId }) => deleteRow(state, "sponsors", sponsorId),
    respond: respondEmpty,
  },
} satisfies { [Name in RouteName]?: Command<Name> };

export type CommandName = keyof typeof definitions;

/** Every write to an existing championship: who may make it, what it does and what it answers. */
export const commands: { [Name in CommandName]: Command<Name> } = definitions;

export function isCommand(name: RouteName): name is CommandName {
  return name in commands;
}
