import { getRoute, listPathParams, type RouteName } from "@copaviva/core/contract";
import { createJpeg, toUpload } from "../../dev/harness/images";
import { createAccount, createClient, type Backend } from "../../dev/scenarios/accounts";
import { BASE_SETTINGS, submitResult } from "../../dev/scenarios/championships";
import { createProof, REPORT } from "./api";

export const SECRETS = {
  pendingTeamName: "Pending Pumas",
  homeFormAnswer: "home-answer",
  reportNote: "private-note",
  ownerLatitude: -23.456789,
};

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;

export type Actor = keyof RouteFixture["accounts"];

/** A championship with one of everything, and a valid input for every route of the contract. */
export async function createRouteFixture(backend: Backend, settings = {}) {
  const [owner, moderator, homeCaptain, awayCaptain, stranger] = await Promise.all(
    ["Owner", "Moderator", "Home", "Away", "Stranger"].map((name) => createAccount(backend, name)),
  );
  await owner.updateMe({ lat: SECRETS.ownerLatitude });
  await owner.submitPurchase({ proof: createProof() });
  const {
    id: championshipId,
    inviteCode = "",
    formFields,
  } = await owner.createChampionship({
    ...BASE_SETTINGS,
    formFields: [{ label: "Contact", type: "text" }],
    ...settings,
  });
  await owner.publishChampionship({ championshipId });

  const registerTeam = async (captain: typeof owner, name: string, answer: string) =>
    (
      await captain.registerTeam({
        championshipId,
        inviteCode,
        name,
        formAnswers: { [formFields[0].id]: answer },
      })
    ).id;
  const teamId = await registerTeam(homeCaptain, "Home", SECRETS.homeFormAnswer);
  const awayTeamId = await registerTeam(awayCaptain, "Away", "");
  const pendingTeamId = await registerTeam(
    await createAccount(backend, "Applicant"),
    SECRETS.pendingTeamName,
    "",
  );
  await Promise.all([teamId, awayTeamId].map((id) => owner.approveTeam({ teamId: id })));
  await moderator.redeemLink({ linkId: (await owner.createModeratorLink({ championshipId })).id });
  const [firstMatch, secondMatch] = (
    await owner
      .updateChampionship({ championshipId, homeAway: true })
      .then(() => owner.generateFixtures({ championshipId }))
  ).items;
  const match = await submitResult(homeCaptain, firstMatch, {
    ...REPORT,
    note: SECRETS.reportNote,
  }).then((reported) => submitResult(awayCaptain, reported, { ...REPORT, kind: "dispute" }));
  await owner.updateMatch({ matchId: secondMatch.id, scheduledAt: "2027-03-01T10:00:00Z" });
  const playerId = (await owner.addPlayer({ teamId, name: "Player" })).id;

  const values: Record<string, unknown> = {
    ...BASE_SETTINGS,
    championshipId,
    teamId,
    playerId,
    inviteCode,
    matchId: match.id,
    organizerId: owner.user.id,
    targetId: championshipId,
    targetType: "championship",
    linkId: (await owner.createPlayerLink({ playerId })).id,
    moderatorId: (await owner.listModerators({ championshipId })).items[0].id,
    adjustmentId: (
      await owner.addAdjustment({ championshipId, teamId, points: 1, reason: "Reason" })
    ).id,
    announcementId: (await owner.postAnnouncement({ championshipId, title: "Title", body: "Body" }))
      .id,
    photoId: (await owner.uploadPhoto({ championshipId, file: toUpload(await createJpeg()) })).id,
    sponsorId: (await owner.addSponsor({ championshipId, name: "Sponsor" })).id,
    ...REPORT,
    revision: match.revision,
    events: [
      { type: "yellow", side: firstMatch.homeTeamId === teamId ? "home" : "away", playerId },
    ],
    name: "New name",
    displayName: "New name",
    title: "Title",
    body: "Body",
    reason: "Reason",
    query: "liga",
    points: 1,
    policy: "keep_played",
    token: "push-token",
    platform: "ios",
    teams: [{ name: "Imported" }],
    players: [{ name: "Imported" }],
    round: 2,
    date: "2027-04-01",
    venue: "Court",
    venues: ["Court"],
    weekdays: [6],
    times: ["10:00"],
    startDate: "2027-04-01",
    excludedDates: [],
    matchMinutes: 60,
    restMinutes: 0,
    oneMatchPerDay: true,
    assignments: [{ matchId: secondMatch.id, scheduledAt: "2027-05-01T10:00:00Z", venue: "Court" }],
  };

  async function createInput(name: RouteName) {
    const email = `${crypto.randomUUID()}@copaviva.test`;
    const candidates: Record<string, unknown> = {
      ...values,
      id: crypto.randomUUID(),
      proof: createProof(),
      email,
    };
    if (name === "approveTeam" || name === "rejectTeam") candidates.teamId = pendingTeamId;
    if (name === "verifyCode")
      candidates.code = await createClient(backend.api)
        .requestCode({ email })
        .then(() => backend.readCode(email));
    const fieldNames = [
      ...listPathParams(getRoute(name)),
      ...Object.keys(getRoute(name).input?.shape ?? {}),
    ];
    return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, candidates[fieldName]]));
  }

  return {
    championshipId,
    inviteCode,
    match,
    createInput,
    accounts: {
      owner,
      moderator,
      lapsedModerator: moderator,
      homeCaptain,
      awayCaptain,
      stranger,
      visitor: undefined,
    },
  };
}
