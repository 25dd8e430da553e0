import { DEFAULT_SETTINGS } from "@copaviva/core/championship";
import type {
  ApiClient,
  MatchSummary,
  MatchView,
  RouteInput,
  TeamView,
} from "@copaviva/core/contract";
import { createId } from "../createId";

export const BASE_SETTINGS = {
  ...DEFAULT_SETTINGS,
  name: "Liga do Bairro",
  city: "São Paulo, SP",
  lat: -23.548,
  lng: -46.636,
  timeZone: "America/Sao_Paulo",
};

export type ChampionshipPlan = Partial<RouteInput<"createChampionship">> & {
  teams: (string | RouteInput<"importTeams">["teams"][number])[];
  /** By the index of their team. */
  captains?: ApiClient[];
};

export type PublishedChampionship = {
  championshipId: string;
  inviteCode: string;
  teams: TeamView[];
};

export async function createPublishedChampionship(
  owner: ApiClient,
  { teams: teamPlans, captains = [], ...settings }: ChampionshipPlan,
): Promise<PublishedChampionship> {
  const { id: championshipId } = await owner.createChampionship({ ...BASE_SETTINGS, ...settings });
  const entries = teamPlans.map((team) => (typeof team === "string" ? { name: team } : team));
  const teams =
    entries.length > 0 ? (await owner.importTeams({ championshipId, teams: entries })).items : [];
  const { inviteCode = "" } = await owner.publishChampionship({ championshipId });
  for (const [index, team] of teams.slice(0, captains.length).entries()) {
    const link = await owner.createCaptainLink({ teamId: team.id });
    await captains[index]?.redeemLink({ linkId: link.id });
  }
  return { championshipId, inviteCode, teams };
}

/** Seeds follow the order of `plan.teams`; groups are drawn. */
export async function createRunningChampionship(
  owner: ApiClient,
  plan: ChampionshipPlan,
): Promise<PublishedChampionship & { matches: MatchSummary[] }> {
  const championship = await createPublishedChampionship(owner, plan);
  const seeds =
    plan.format === "groups_knockout" ? undefined : championship.teams.map((team) => team.id);
  const { items: matches } = await owner.generateFixtures({
    championshipId: championship.championshipId,
    seeds,
  });
  return { ...championship, matches };
}

export type Submission = Partial<RouteInput<"submitReport">>;

/** Submits a ruling, unless `submission.kind` says otherwise. */
export function submitResult(
  client: ApiClient,
  match: Pick<MatchSummary, "id" | "revision">,
  submission: Submission,
): Promise<MatchView> {
  return client.submitReport({
    matchId: match.id,
    revision: match.revision,
    id: createId(),
    kind: "ruling",
    ...submission,
  });
}
