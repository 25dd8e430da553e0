import { submitResult } from "../../dev/scenarios/championships";
import {
  advanceJobs,
  CONFIRMATION,
  createCaptainedChampionship,
  listNotificationTypes,
  REPORT,
  setUpLocalServer,
  waitUntil,
} from "../support/api";

const server = setUpLocalServer();
const advanceTime = (interval: string) => advanceJobs(server.variables.DATABASE_URL, interval);

async function createPendingReport() {
  const fixture = await createCaptainedChampionship(server);
  return { ...fixture, match: await submitResult(fixture.firstCaptain, fixture.match, REPORT) };
}

test("only what is still unread and unanswered after 15 minutes is mailed, unless turned off", async () => {
  const fixtures = await Promise.all([1, 2, 3, 4].map(createPendingReport));
  const [, read, answered, optedOut] = fixtures;
  await read.secondCaptain.markNotificationsRead({});
  await submitResult(answered.secondCaptain, answered.match, CONFIRMATION);
  await optedOut.secondCaptain.updateMe({ emailReminders: false });
  const countMails = () =>
    fixtures.map(
      ({ secondCaptain }) =>
        server.mails.filter(
          ({ to, subject }) =>
            to === secondCaptain.user.email && subject.includes("Result to confirm"),
        ).length,
    );

  await advanceTime("14 minutes");
  expect(countMails()).toEqual([0, 0, 0, 0]);
  await advanceTime("1 minute");
  expect(countMails()).toEqual([1, 0, 0, 0]);
});

test("an unanswered report reminds the opponent after 24 hours and staff after 48", async () => {
  const { owner, secondCaptain, match } = await createPendingReport();

  await advanceTime("24 hours");
  expect([
    (await listNotificationTypes(secondCaptain))[0],
    await listNotificationTypes(owner),
  ]).toEqual(["report_reminder", []]);
  await advanceTime("24 hours");
  expect(await listNotificationTypes(owner)).toEqual(["report_overdue"]);
  expect((await owner.getMatch({ matchId: match.id })).status).toBe("reported");
});

test("a push goes to the recipient's device, in their language", async () => {
  const { firstCaptain, secondCaptain, match } = await createCaptainedChampionship(server);
  await secondCaptain.updateMe({ language: "pt-BR" });
  await secondCaptain.savePushToken({ token: "device-1", platform: "android" });
  await submitResult(firstCaptain, match, REPORT);
  await waitUntil(() =>
    expect(server.pushes).toContainEqual(
      expect.objectContaining({
        token: "device-1",
        body: "Resultado para confirmar: Tigers 2–1 Lions.",
      }),
    ),
  );
});
