import { createAccount } from "../dev/scenarios/accounts";
import {
  createPublishedChampionship,
  createRunningChampionship,
} from "../dev/scenarios/championships";
import {
  expectText,
  findButton,
  findField,
  findText,
  pressButton,
  readSharedUrl,
  selectOption,
  signInAsNewUser,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

test("a chip takes back its text colour when it is deselected", async ({ openApp, owner }) => {
  const page = await openApp("/", owner);
  await pressButton(page, "New championship");
  const idleColor = await findText(page, "Volleyball").evaluate(
    (text) => getComputedStyle(text).color,
  );

  await selectOption(page, "Volleyball");

  await expect(findText(page, /^Soccer$/)).toHaveCSS("color", idleColor);
});

test("a visitor's Follow takes effect after signing up", async ({ openApp, server, owner }) => {
  const { championshipId } = await createPublishedChampionship(owner, { teams: [] });
  const page = await openApp(`/championship/${championshipId}`);

  await pressButton(page, "Follow");
  await signInAsNewUser(page, server, "Fay Fan");

  await expect(findButton(page, "Following")).toBeVisible();
});

test("leaving a half-filled registration asks first", async ({ openApp, server, owner }) => {
  const { championshipId } = await createPublishedChampionship(owner, {
    registration: "open",
    teams: [],
  });
  const page = await openApp(
    `/championship/${championshipId}`,
    await createAccount(server, "Carla"),
  );
  await pressButton(page, "Register team");
  await findField(page, "Team name").fill("Latecomers");

  await pressButton(page, "Back");

  await expect(findButton(page, "Discard")).toBeVisible();
});

test("a pasted team's captain is invited from the list of teams", async ({ openApp, owner }) => {
  const { championshipId } = await createPublishedChampionship(owner, { teams: ["Alpha"] });
  const page = await openApp(`/championship/${championshipId}/admin/teams`, owner);

  await pressButton(page, "Invite a captain: Alpha");

  expect(await readSharedUrl(page)).toContain("/link/");
});

test("moving between admin and the public page adds nothing to the history", async ({
  openApp,
  owner,
}) => {
  await createPublishedChampionship(owner, { name: "Loop Cup", teams: [] });
  const page = await openApp("/", owner);
  await pressButton(page, /^Loop Cup/);
  await pressButton(page, "Manage");
  await pressButton(page, /^View championship/);
  await findButton(page, "Manage").waitFor();

  await pressButton(page, "Back");

  await expectText(page, "My championships");
});

test("the later rounds of a large bracket open at the top of the screen", async ({
  openApp,
  owner,
}) => {
  const teams = Array.from({ length: 32 }, (_, index) => `Team ${index + 1}`);
  const { championshipId } = await createRunningChampionship(owner, { format: "knockout", teams });
  const page = await openApp(`/championship/${championshipId}`);

  await pressButton(page, "Later rounds");

  await expect(page.getByRole("radio", { name: "Quarter-finals" })).toBeChecked();
});
