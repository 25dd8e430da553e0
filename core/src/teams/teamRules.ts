import { requireRow } from "../access";
import { toNameKey } from "../lib";
import { DomainError } from "../messages";
import {
  createRowBase,
  LIMITS,
  listApprovedTeams,
  type ChampionshipState,
  type CommandContext,
  type Team,
} from "../model";

export function buildTeam(
  state: ChampionshipState,
  context: CommandContext,
  fields: Pick<Team, "name"> & Partial<Team>,
): Team {
  return {
    ...createRowBase(state, context, fields.id),
    status: "approved",
    captainId: null,
    groupLabel: null,
    seed: null,
    formAnswers: {},
    registeredBy: null,
    logo: null,
    withdrawal: null,
    ...fields,
  };
}

/** Rejected teams hold neither their name nor their captain. */
function listActiveTeams(state: ChampionshipState): Team[] {
  return state.teams.filter((team) => team.status !== "rejected");
}

export function requireUniqueName(
  state: ChampionshipState,
  { id, name }: Pick<Team, "id" | "name">,
): void {
  const nameKey = toNameKey(name);
  const existing = listActiveTeams(state).find(
    (team) => team.id !== id && toNameKey(team.name) === nameKey,
  );
  if (existing)
    throw new DomainError("team_name_taken", { name: existing.name }, { field: "name" });
}

export function requireSingleCaptaincy(
  state: ChampionshipState,
  { id, captainId }: Pick<Team, "id" | "captainId">,
): void {
  if (
    captainId !== null &&
    listActiveTeams(state).some((team) => team.id !== id && team.captainId === captainId)
  )
    throw new DomainError("already_captain");
}

export function requireTeamCapacity(state: ChampionshipState, addedCount: number): void {
  if (listApprovedTeams(state).length + addedCount > LIMITS.teams)
    throw new DomainError("team_limit", { limit: LIMITS.teams });
}

export function requireApprovedTeam(state: ChampionshipState, teamId: string): Team {
  const team = requireRow(state, "teams", teamId);
  if (team.status !== "approved") throw new DomainError("team_not_approved");
  return team;
}
