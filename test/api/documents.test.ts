import { ROUTE_NAMES } from "@copaviva/core/contract";
import { submitResult } from "../../dev/scenarios/championships";
import { createCaptainedChampionship, fetchApi, RULING, setUpLocalServer } from "../support/api";

const server = setUpLocalServer();

test("a table's ETag holds until a result changes it", async () => {
  const { championshipId, owner, match } = await createCaptainedChampionship(server);
  const path = `/championships/${championshipId}/standings`;
  const headers = { "If-None-Match": (await fetchApi(server, path)).headers.get("ETag")! };
  expect((await fetchApi(server, path, { headers })).status).toBe(304);
  await submitResult(owner, match, RULING);
  expect((await fetchApi(server, path, { headers })).status).toBe(200);
});

test.each([
  [false, "private, no-cache"],
  [true, "no-store"],
])(
  "with membersOnly %s, a signed-in read of the table is %s",
  async (membersOnly, expectedHeader) => {
    const { championshipId, owner } = await createCaptainedChampionship(server, { membersOnly });
    const response = await fetchApi(server, `/championships/${championshipId}/standings`, {
      token: owner.token,
    });
    expect(response.headers.get("Cache-Control")).toBe(expectedHeader);
  },
);

test("a moved match keeps its calendar UID and gets a higher sequence", async () => {
  const { championshipId, owner, match } = await createCaptainedChampionship(server);
  await owner.updateMatch({ matchId: match.id, scheduledAt: "2027-03-13T22:00:00-03:00" });
  await owner.updateMatch({
    matchId: match.id,
    scheduledAt: "2027-03-20T22:00:00-03:00",
    venue: "Court 1, North; Gate",
  });
  expect((await owner.getChampionshipCalendar({ championshipId })).split("\r\n")).toEqual(
    expect.arrayContaining([
      `UID:${match.id}`,
      "SEQUENCE:2",
      "DTSTART:20270321T010000Z",
      "LOCATION:Court 1\\, North\\; Gate",
    ]),
  );
});

test("a team's calendar holds only its own matches", async () => {
  const { owner, teams, matches } = await createCaptainedChampionship(server, {
    teams: ["A", "B", "C"],
  });
  for (const { id } of matches)
    await owner.updateMatch({ matchId: id, scheduledAt: "2027-03-13T10:00:00Z" });
  expect(
    (await owner.getTeamCalendar({ teamId: teams[0].id })).match(/BEGIN:VEVENT/g),
  ).toHaveLength(2);
});

test("the OpenAPI document describes every route", async () => {
  const { paths } = await (await fetchApi(server, "/openapi.json")).json();
  const operationIds = Object.values<object>(paths)
    .flatMap(Object.values)
    .map((operation) => operation.operationId);
  expect(operationIds.sort()).toEqual([...ROUTE_NAMES].sort());
});
