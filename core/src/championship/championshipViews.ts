import { canReadAdmin, findOwnPlayer, findOwnTeam, isStaff, listRoles } from "../access";
import { toSponsorView } from "../content";
import type {
  ChampionshipCard,
  ChampionshipView,
  InviteView,
  OrganizerView,
  ViewerView,
} from "../contract";
import { sortByName } from "../lib";
import { DomainError } from "../messages";
import {
  getLogoUrl,
  hasStarted,
  listApprovedTeams,
  type AccessContext,
  type Championship,
  type ChampionshipState,
  type MediaContext,
  type ViewContext,
} from "../model";
import { isAcceptingTeams, toTeamSummary } from "../teams";
import { pickSettings } from "./settings";

export type CardSource = Pick<
  Championship,
  "id" | "name" | "modality" | "format" | "city" | "timeZone" | "status" | "logo"
>;

export function toChampionshipCard(
  championship: CardSource,
  context: MediaContext,
  details: { organizer: OrganizerView; teamCount: number },
): ChampionshipCard {
  const { id, name, modality, format, city, timeZone, status, logo } = championship;
  return {
    id,
    name,
    modality,
    format,
    city,
    timeZone,
    status,
    logoUrl: getLogoUrl(logo, context),
    ...details,
  };
}

export function getChampionshipCard(
  state: ChampionshipState,
  context: ViewContext,
): ChampionshipCard {
  const { ownerId } = state.championship;
  const organizer = {
    id: ownerId,
    displayName: state.participantNames[ownerId] ?? "",
    verified: context.benefits.isVerified,
  };
  return toChampionshipCard(state.championship, context, {
    organizer,
    teamCount: listApprovedTeams(state).length,
  });
}

export function getViewer(state: ChampionshipState, context: AccessContext): ViewerView {
  const team = findOwnTeam(state, context.userId);
  return {
    roles: listRoles(state, context.userId),
    canManage: isStaff(state, context),
    canReadAdmin: canReadAdmin(state, context.userId),
    canRegister:
      state.championship.registration === "open" &&
      isAcceptingTeams(state) &&
      (!team || team.status === "rejected"),
    team: team ? { id: team.id, name: team.name, status: team.status } : null,
    playerId: findOwnPlayer(state, context.userId)?.id ?? null,
  };
}

export function getChampionship(state: ChampionshipState, context: ViewContext): ChampionshipView {
  const { ownerId, version, createdAt, matchMinutes, championTeamId, inviteCode } =
    state.championship;
  const viewer = getViewer(state, context);
  const { isPro } = context.benefits;
  return {
    ...pickSettings(state.championship),
    ...getChampionshipCard(state, context),
    ...(viewer.canReadAdmin && { inviteCode }),
    ownerId,
    version,
    createdAt,
    matchMinutes,
    championTeamId,
    viewer,
    isPro,
    hasFixtures: state.matches.length > 0,
    hasStarted: hasStarted(state),
    teams: sortByName(listApprovedTeams(state)).map((team) => toTeamSummary(state, context, team)),
    sponsors: isPro ? state.sponsors.map((sponsor) => toSponsorView(sponsor, context)) : [],
  };
}

export function requirePublishedInvite(state: ChampionshipState, { userId }: AccessContext): void {
  if (state.championship.status === "draft" && !canReadAdmin(state, userId))
    throw new DomainError("invite_not_found");
}

export function getInvite(state: ChampionshipState, context: ViewContext): InviteView {
  const { id, name, formFields } = state.championship;
  return {
    id,
    name,
    formFields,
    isAcceptingTeams: isAcceptingTeams(state),
    team: getViewer(state, context).team,
  };
}
