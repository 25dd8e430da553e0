import { createAccount, type Account } from "../../dev/scenarios/accounts";
import {
  createRunningChampionship,
  type ChampionshipPlan,
} from "../../dev/scenarios/championships";
import type { Server } from "./fixtures";

const ROSTERS = {
  Lions: [
    { name: "Leo", number: 9 },
    { name: "Lia", number: 10 },
    { name: "Luca", number: 1, isGoalkeeper: true },
  ],
  Tigers: [
    { name: "Tom", number: 7 },
    { name: "Tina", number: 4 },
  ],
};

/** A championship whose first match is Lions at home to Tigers, each with a captain. */
export async function createDerby(
  server: Server,
  owner: Account,
  settings: Partial<ChampionshipPlan> = {},
) {
  const homeCaptain = await createAccount(server, "Hugo Home");
  const awayCaptain = await createAccount(server, "Alice Away");
  const entries = [
    { name: "Lions", players: ROSTERS.Lions, captain: homeCaptain },
    { name: "Tigers", players: ROSTERS.Tigers, captain: awayCaptain },
  ];
  // The top seed is at home in a knockout, and away in a two-team league.
  if (settings.format !== "knockout") entries.reverse();
  const championship = await createRunningChampionship(owner, {
    homeAway: true,
    teams: entries,
    captains: entries.map(({ captain }) => captain),
    ...settings,
  });
  const [match] = championship.matches;
  const path = `/championship/${championship.championshipId}`;
  return {
    ...championship,
    homeCaptain,
    awayCaptain,
    match,
    path,
    matchPath: `${path}/match/${match.id}`,
  };
}
