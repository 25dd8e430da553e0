import type { ApiClient, MatchSummary, ScheduleOptions } from "@copaviva/core/contract";
import { addDays, toLocalDateTime } from "@copaviva/core/lib";
import { listTeamIds } from "@copaviva/core/model";
import { createAccount, signIn, type Account, type Backend } from "./accounts";
import {
  BASE_SETTINGS,
  createPublishedChampionship,
  createRunningChampionship,
  submitResult,
} from "./championships";
import { createRandomResult, createRandomRoster } from "./randomData";

export const TEST_LOGINS = {
  organizer: "organizer@copaviva.test",
  firstCaptain: "captain1@copaviva.test",
  secondCaptain: "captain2@copaviva.test",
};

const CLUB_NAMES = [
  "Unidos da Vila",
  "Real Pinheiros",
  "Atlético Butantã",
  "Grêmio Recreativo Santa Cecília",
  "Mooca City",
  "Estrela do Norte",
  "Lapa FC",
  "Juventude Ipiranga",
  "Leões da Penha",
  "Inter Tatuapé",
  "Bixiga Futsal",
  "Santana United",
];

async function scheduleMatches(
  owner: ApiClient,
  championshipId: string,
  startOffsetDays: number,
  options: Pick<ScheduleOptions, "venues" | "weekdays" | "times">,
): Promise<MatchSummary[]> {
  const startDate = addDays(
    toLocalDateTime(Date.now(), BASE_SETTINGS.timeZone).date,
    startOffsetDays,
  );
  const { items: assignments } = await owner.proposeSchedule({
    championshipId,
    startDate,
    excludedDates: [],
    matchMinutes: 60,
    restMinutes: 0,
    oneMatchPerDay: true,
    ...options,
  });
  return (await owner.applySchedule({ championshipId, assignments, matchMinutes: 60 })).items;
}

/** A league in mid-season, with a report to confirm and a dispute to settle. */
async function seedLeague(owner: Account, captains: Account[]): Promise<void> {
  const { championshipId, teams } = await createRunningChampionship(owner, {
    name: "Liga Vila Madalena",
    modality: "seven_a_side",
    homeAway: true,
    registration: "open",
    suspensionsEnabled: true,
    captains,
    teams: CLUB_NAMES.slice(0, captains.length).map((name) => ({
      name,
      players: createRandomRoster(11),
    })),
  });
  const matches = await scheduleMatches(owner, championshipId, -35, {
    venues: ["Arena Harmonia", "Campo do Sumaré"],
    weekdays: [6],
    times: ["09:00", "10:30"],
  });
  const { items: players } = await owner.listPlayers({ championshipId });
  for (const match of matches.filter(({ round }) => round <= 5)) {
    const [reporter, opponent] = listTeamIds(match)
      .map((teamId) => teams.findIndex((team) => team.id === teamId))
      .sort()
      .reverse()
      .map((index) => captains[index]);
    if (!reporter || !opponent) continue;
    const result = createRandomResult(match, players);
    const reported = await submitResult(reporter, match, { ...result, kind: "report" });
    if (match.round === 5 && opponent === captains[0]) continue;
    const isDisputed = match.round === 5 && opponent === captains[2];
    const dispute = {
      kind: "dispute" as const,
      homeScore: (result.homeScore ?? 0) + 1,
      note: "The referee allowed the last goal.",
      events: [
        ...(result.events ?? []),
        { type: "goal" as const, side: "home" as const, minute: 50 },
      ],
    };
    await submitResult(opponent, reported, {
      ...result,
      kind: "confirm",
      ...(isDisputed && dispute),
    });
  }
  await owner.postAnnouncement({
    championshipId,
    title: "Shin pads are compulsory",
    body: "From next Saturday the referees will check shin pads before kick-off. Please arrive 15 minutes early.",
  });
}

/** A cup whose groups are over and whose quarter-finals are half played. */
async function seedCup(owner: Account, captains: Account[]): Promise<void> {
  const { championshipId } = await createRunningChampionship(owner, {
    name: "Copa Paulistana de Futsal",
    modality: "futsal",
    format: "groups_knockout",
    groupCount: 3,
    advancePerGroup: 2,
    bestNextPlaced: 2,
    thirdPlace: true,
    registration: "open",
    lat: -23.6,
    lng: -46.69,
    captains,
    teams: CLUB_NAMES.map((name) => ({ name, players: createRandomRoster(8) })),
  });
  const matches = await scheduleMatches(owner, championshipId, -22, {
    venues: ["Ginásio Central", "Quadra 2"],
    weekdays: [0],
    times: ["14:00", "15:00", "16:00"],
  });
  const { items: players } = await owner.listPlayers({ championshipId });
  for (const match of matches.filter(({ stage }) => stage === "group"))
    await submitResult(owner, match, createRandomResult(match, players));
  const [first, second] = (await owner.listMatches({ championshipId })).items.filter(
    ({ stage }) => stage === "qf",
  );
  if (first)
    await submitResult(owner, first, {
      homeScore: 2,
      awayScore: 2,
      penaltiesHome: 4,
      penaltiesAway: 3,
    });
  if (second) await submitResult(owner, second, { homeScore: 1, awayScore: 3 });
}

async function seedVolleyballKnockout(owner: Account): Promise<void> {
  const { matches } = await createRunningChampionship(owner, {
    name: "Interclasses de Vôlei",
    modality: "volleyball",
    format: "knockout",
    teams: ["1º Ano A", "1º Ano B", "2º Ano A", "2º Ano B", "3º Ano", "Professores"],
  });
  const sets = [
    { home: 25, away: 19 },
    { home: 22, away: 25 },
    { home: 11, away: 15 },
  ];
  for (const { id } of matches)
    await submitResult(owner, await owner.getMatch({ matchId: id }), {
      homeScore: 1,
      awayScore: 2,
      sets,
    });
}

async function seedOpenRegistration(owner: Account): Promise<void> {
  await createPublishedChampionship(owner, {
    name: "Torneio de Truco do Zé",
    modality: "truco",
    registration: "open",
    city: "Osasco, SP",
    lat: -23.533,
    lng: -46.792,
    teams: ["Zap e Copas", "Os Marrecos"],
    formFields: [
      { label: "WhatsApp", type: "phone", required: true },
      { label: "Best evening", type: "choice", options: ["Tuesday", "Thursday"] },
    ],
  });
}

/** Returns the organizer's account. */
export async function seedDemoData(
  backend: Backend,
  emails: typeof TEST_LOGINS = TEST_LOGINS,
): Promise<Account> {
  const organizer = await signIn(backend, emails.organizer, "Marina Duarte");
  const captains = [
    await signIn(backend, emails.firstCaptain, "Carlos Menezes"),
    await signIn(backend, emails.secondCaptain, "Bia Tavares"),
  ];
  for (const name of [
    "Renato Prado",
    "Júlia Castro",
    "Tiago Leme",
    "Paulo Rocha",
    "Sérgio Melo",
    "Dani Freitas",
  ])
    captains.push(await createAccount(backend, name));
  await seedOpenRegistration(await createAccount(backend, "Bar do Zé"));
  await seedVolleyballKnockout(organizer);
  await seedCup(organizer, captains.slice(0, 2));
  await seedLeague(organizer, captains);
  return organizer;
}
