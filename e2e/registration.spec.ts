import { createAccount } from "../dev/scenarios/accounts";
import { createPublishedChampionship } from "../dev/scenarios/championships";
import {
  chooseFromMenu,
  expectText,
  findAll,
  findField,
  findText,
  openTab,
  pressButton,
  pressInSheet,
  readSharedUrl,
  selectOption,
  signInAsNewUser,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createDerby } from "./support/scenarios";

test("acceptance 8: a rejected captain is notified and the team is not listed", async ({
  openApp,
  server,
  owner,
}) => {
  const { championshipId } = await createPublishedChampionship(owner, {
    registration: "open",
    teams: ["Founders"],
  });
  const captainPage = await openApp(
    `/championship/${championshipId}`,
    await createAccount(server, "Carla Captain"),
  );
  await pressButton(captainPage, "Register team");
  await findField(captainPage, "Team name").fill("Latecomers");
  await pressButton(captainPage, "Send request");
  await pressButton(captainPage, "Done");

  const ownerPage = await openApp("/", owner);
  await pressButton(ownerPage, /^1 team asks to join/);
  await pressButton(ownerPage, "Reject");
  await pressButton(ownerPage, "Reject request");

  await expectText(captainPage, "The organizer rejected the request for Latecomers.");
  await expect(findAll(captainPage, "team-name")).toHaveText(["Founders"]);
  await captainPage.goto("/notifications");
  await expectText(captainPage, "The request for Latecomers was rejected.");
});

test("a custom form goes from the builder, through an invite link and sign-in, to admin", async ({
  openApp,
  server,
  owner,
}) => {
  const { championshipId } = await createPublishedChampionship(owner, { teams: [] });
  const ownerPage = await openApp(`/championship/${championshipId}/admin/settings`, owner);
  await openTab(ownerPage, "Registration");
  for (const [index, [label, type]] of [
    ["WhatsApp", "Phone"],
    ["Fee paid", "Number"],
    ["Shirt", "Choice"],
  ].entries()) {
    await pressButton(ownerPage, "Add a question");
    await findField(ownerPage, `Question ${index + 1}`).fill(label);
    await selectOption(findAll(ownerPage, "question").nth(index), type);
  }
  await findField(ownerPage, "Options, one per line").fill("Red\nBlue\n");
  await ownerPage.getByRole("switch", { name: "Required" }).first().click();
  await pressButton(ownerPage, "Save");
  await pressButton(ownerPage, "Share the invite");

  const captainPage = await openApp(await readSharedUrl(ownerPage));
  await signInAsNewUser(captainPage, server, "Carla Captain");
  await findField(captainPage, "Team name").fill("Newcomers");
  await pressButton(captainPage, "Send request");
  await expectText(captainPage, "Fill in “WhatsApp”.");
  await findField(captainPage, "WhatsApp").fill("(11) 98765-4321");
  await findField(captainPage, "Fee paid (optional)").fill("150,5");
  await selectOption(captainPage, "Blue");
  await pressButton(captainPage, "Send request");
  await expectText(captainPage, "is with the organizer");

  await pressButton(ownerPage, "Back");
  await pressButton(ownerPage, "Review requests");
  for (const answer of ["11987654321", "150.5", "Blue"]) await expectText(ownerPage, answer);
  await pressButton(ownerPage, "Approve");
  await expect(findText(ownerPage, "Pending")).toBeHidden();
  await captainPage.reload();
  await expectText(captainPage, "Newcomers is in the championship.");
});

test("a typed invite code ignores case and spacing", async ({ openApp, server, owner }) => {
  const { inviteCode } = await createPublishedChampionship(owner, {
    name: "Secret Cup",
    membersOnly: true,
    teams: [],
  });
  const page = await openApp("/", await createAccount(server, "Carla Captain"));
  await pressButton(page, "I have an invite code");

  await findField(page, "Invite code").fill(
    ` ${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)}`.toLowerCase(),
  );
  await pressButton(page, "Continue");

  await expectText(page, "Secret Cup");
});

test("a replaced invite stops working", async ({ openApp, owner }) => {
  const { championshipId, inviteCode } = await createPublishedChampionship(owner, { teams: [] });
  const page = await openApp(`/championship/${championshipId}/admin/invite`, owner);
  await pressButton(page, "Replace the invite");
  await pressInSheet(page, "Replace");
  await expect(findAll(page, "share-url")).not.toContainText(inviteCode);

  await expectText(await openApp(`/invite/${inviteCode}`), "This invite isn't valid.");
});

test("a captain link works once", async ({ openApp, server, owner }) => {
  const { championshipId, teams } = await createPublishedChampionship(owner, {
    teams: ["Orphans"],
  });
  const ownerPage = await openApp(`/championship/${championshipId}/team/${teams[0].id}`, owner);
  await chooseFromMenu(ownerPage, "Invite a captain");
  const url = await readSharedUrl(ownerPage);

  const captainPage = await openApp(url);
  await signInAsNewUser(captainPage, server, "Carla Captain");
  await pressButton(captainPage, "Accept");

  await expectText(captainPage, "My team");
  await expectText(await openApp(url), "This link was already used");
});

test("a linked player sees the championship with their own statistics", async ({
  openApp,
  server,
  owner,
}) => {
  const { path, homeCaptain } = await createDerby(server, owner);
  const captainPage = await openApp(path, homeCaptain);
  await pressButton(captainPage, "My team");
  await pressButton(captainPage, /^9 Leo/);
  await chooseFromMenu(captainPage, "Link to an account", "Options for Leo");

  const playerPage = await openApp(
    await readSharedUrl(captainPage),
    await createAccount(server, "Leonardo"),
  );
  await pressButton(playerPage, "Accept");
  await expectText(playerPage, "My statistics");
  await pressButton(playerPage, "Back");

  await expectText(playerPage, "Leo · 0 matches · Goals: 0");
});
