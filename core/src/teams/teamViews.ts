import { canViewTeamRequest, requireRow, requireTeamViewer } from "../access";
import type { RouteOutput, TeamSummary, TeamView } from "../contract";
import { DomainError } from "../messages";
import {
  getLogoUrl,
  listRoster,
  type ChampionshipState,
  type MediaContext,
  type Team,
  type ViewContext,
} from "../model";
import { getPlayerDetail, narrowToTeam, toPlayerViews } from "../stats";

export function toTeamSummary(
  state: ChampionshipState,
  context: MediaContext,
  team: Team,
): TeamSummary {
  const { id, name, groupLabel, seed, captainId } = team;
  return {
    id,
    name,
    groupLabel,
    seed,
    logoUrl: getLogoUrl(team.logo, context),
    captainName: captainId && (state.participantNames[captainId] ?? ""),
    isWithdrawn: team.withdrawal !== null,
  };
}

function toTeamView(state: ChampionshipState, context: ViewContext, team: Team): TeamView {
  const { championshipId, captainId, status, formAnswers } = team;
  return {
    ...toTeamSummary(state, context, team),
    championshipId,
    captainId,
    status,
    ...(canViewTeamRequest(state, team, context.userId) && { formAnswers }),
  };
}

export function listTeams(state: ChampionshipState, context: ViewContext): { items: TeamView[] } {
  const visibleTeams = state.teams.filter(
    (team) => team.status === "approved" || canViewTeamRequest(state, team, context.userId),
  );
  return { items: visibleTeams.map((team) => toTeamView(state, context, team)) };
}

export function getTeam(
  state: ChampionshipState,
  context: ViewContext,
  input: { teamId: string },
): TeamView {
  // A repeated registration names its team by a caller-chosen id, which may be someone else's.
  requireTeamViewer(state, context, input);
  return toTeamView(state, context, requireRow(state, "teams", input.teamId));
}

export function getAddedPlayer(
  state: ChampionshipState,
  _context: ViewContext,
  { id, teamId }: { id: string; teamId: string },
): RouteOutput<"addPlayer"> {
  if (requireRow(state, "players", id).teamId !== teamId) throw new DomainError("id_in_use");
  return getPlayerDetail(state, id);
}

export function getTeamWithRoster(
  state: ChampionshipState,
  context: ViewContext,
  { teamId }: { teamId: string },
): RouteOutput<"getTeam"> {
  return {
    ...getTeam(state, context, { teamId }),
    players: toPlayerViews(narrowToTeam(state, teamId), listRoster(state, teamId)),
  };
}
