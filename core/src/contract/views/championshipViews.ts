import { z } from "zod";
import {
  CHAMPIONSHIP_STATUSES,
  FORM_FIELD_TYPES,
  LINK_KINDS,
  ROLES,
  TEAM_STATUSES,
} from "../../model";
import { settingsInput } from "../inputs";
import { organizerView } from "./accountViews";
import { matchSummary } from "./matchViews";
import { playerView } from "./rankingViews";

const formFieldView = z.object({
  id: z.string(),
  label: z.string(),
  type: z.enum(FORM_FIELD_TYPES),
  options: z.array(z.string()),
  required: z.boolean(),
});

const teamSummary = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
  groupLabel: z.string().nullable(),
  seed: z.int().nullable(),
  captainName: z.string().nullable(),
  isWithdrawn: z.boolean(),
});

export const teamView = teamSummary.extend({
  championshipId: z.string(),
  captainId: z.string().nullable(),
  status: z.enum(TEAM_STATUSES),
  formAnswers: z
    .record(z.string(), z.union([z.string(), z.number()]))
    .optional()
    .describe("For staff and the team's captain"),
});

export const teamDetailView = teamView.extend({ players: z.array(playerView) });

export const sponsorView = z.object({
  id: z.string(),
  name: z.string(),
  url: z.string().nullable(),
  logoUrl: z.string().nullable(),
});

const ownTeamView = teamView.pick({ id: true, name: true, status: true }).nullable();

const viewerView = z.object({
  roles: z.array(z.enum(ROLES)),
  canManage: z.boolean(),
  canReadAdmin: z.boolean(),
  canRegister: z.boolean(),
  team: ownTeamView.describe("The team that the viewer captains or asked to register"),
  playerId: z.string().nullable(),
});

export const championshipCard = settingsInput
  .pick({ name: true, modality: true, format: true, city: true, timeZone: true })
  .extend({
    id: z.string(),
    status: z.enum(CHAMPIONSHIP_STATUSES),
    logoUrl: z.string().nullable(),
    organizer: organizerView,
    teamCount: z.int(),
  });

export const championshipView = settingsInput.extend(championshipCard.shape).extend({
  ownerId: z.string(),
  version: z.int(),
  createdAt: z.string(),
  matchMinutes: z.int(),
  formFields: z.array(formFieldView),
  inviteCode: z.string().optional().describe("For staff"),
  championTeamId: z.string().nullable(),
  hasFixtures: z.boolean(),
  hasStarted: z.boolean().describe("A match is validated, so teams and format are locked"),
  isPro: z.boolean(),
  teams: z.array(teamSummary),
  sponsors: z.array(sponsorView),
  viewer: viewerView,
});

const namedMatch = matchSummary.extend({
  homeTeam: teamSummary.nullable(),
  awayTeam: teamSummary.nullable(),
});

export const dashboardEntry = championshipCard.extend({
  viewer: viewerView,
  pendingRequestCount: z.int(),
  disputeCount: z.int(),
  unconfirmedCount: z.int(),
  matchesToConfirm: z.array(namedMatch),
  nextMatch: namedMatch.nullable(),
  player: playerView.nullable(),
});

export const inviteView = z.object({
  id: z.string(),
  name: z.string(),
  formFields: z.array(formFieldView),
  isAcceptingTeams: z.boolean(),
  team: ownTeamView,
});

export const linkView = z.object({
  id: z.string(),
  kind: z.enum(LINK_KINDS),
  championshipId: z.string(),
  championshipName: z.string(),
  isPublished: z.boolean(),
  teamName: z.string().nullable(),
  playerName: z.string().nullable(),
});

export const moderatorView = z.object({
  id: z.string(),
  userId: z.string(),
  displayName: z.string(),
});

export const announcementView = z.object({
  id: z.string(),
  championshipId: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});

export const photoView = z.object({
  id: z.string(),
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.int(),
  height: z.int(),
  createdAt: z.string(),
});

export type TeamSummary = z.infer<typeof teamSummary>;
export type TeamView = z.infer<typeof teamView>;
export type SponsorView = z.infer<typeof sponsorView>;
export type ViewerView = z.infer<typeof viewerView>;
export type ChampionshipCard = z.infer<typeof championshipCard>;
export type ChampionshipView = z.infer<typeof championshipView>;
export type NamedMatch = z.infer<typeof namedMatch>;
export type DashboardEntry = z.infer<typeof dashboardEntry>;
export type InviteView = z.infer<typeof inviteView>;
export type LinkView = z.infer<typeof linkView>;
export type ModeratorView = z.infer<typeof moderatorView>;
export type AnnouncementView = z.infer<typeof announcementView>;
export type PhotoView = z.infer<typeof photoView>;
