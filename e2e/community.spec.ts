import { createJpeg } from "../dev/harness/images";
import { createAccount } from "../dev/scenarios/accounts";
import { createPublishedChampionship } from "../dev/scenarios/championships";
import {
  chooseFiles,
  chooseFromMenu,
  expectText,
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
  pressInSheet,
  selectOption,
} from "./support/actions";
import { expect, runOperator, test } from "./support/fixtures";

test("acceptance 10: without location permission, Discover lists a picked city", async ({
  openApp,
  owner,
}) => {
  await createPublishedChampionship(owner, {
    name: "Copa Goiana",
    registration: "open",
    city: "Goiânia, GO",
    lat: -16.68,
    lng: -49.25,
    teams: [],
  });
  const page = await openApp("/discover", owner, { permissions: [] });

  await findField(page, "Search for a city").fill("goiania");
  await pressButton(page, "Goiânia, GO");

  await expectText(page, "Copa Goiana");
});

test("Discover uses the device's position and the chosen radius", async ({ openApp, owner }) => {
  await createPublishedChampionship(owner, {
    name: "Liga do Tejo",
    registration: "open",
    lat: 39,
    lng: -9.14,
    teams: [],
  });
  const page = await openApp("/discover", owner, {
    permissions: ["geolocation"],
    geolocation: { latitude: 38.7, longitude: -9.14 },
  });
  await expectText(page, "No open championships nearby");

  await selectOption(page, "50 km");

  await expectText(page, "33.4 km");
});

test("a championship found by name, and its organizer, can be followed", async ({
  openApp,
  server,
  owner,
}) => {
  await createPublishedChampionship(owner, {
    name: `Taça ${owner.user.id}`,
    registration: "open",
    teams: [],
  });
  const page = await openApp("/discover", await createAccount(server, "Fay Fan"));
  await findField(page, "Search by name").fill(`taca ${owner.user.id}`);
  await pressButton(page, /^Taça/);
  await pressButton(page, "Follow");
  await findButton(page, "Following").waitFor();
  await page.getByRole("link", { name: "Organized by" }).click();
  await pressButton(page, "Follow");
  await findButton(page, "Following").waitFor();

  await page.goto("/following");

  await expectText(page, "Taça");
  await expectText(page, "Olivia Organizer");
});

test("an announcement is posted, edited and deleted on a visitor's open board", async ({
  openApp,
  owner,
}) => {
  const { championshipId } = await createPublishedChampionship(owner, { teams: [] });
  const visitorPage = await openApp(`/championship/${championshipId}?tab=board`);
  const page = await openApp(`/championship/${championshipId}?tab=board`, owner);

  await pressButton(page, "New announcement");
  await findField(page, "Title").fill("Rain");
  await findField(page, "Text").fill("Bring <b>boots</b>");
  await pressButton(page, "Post");
  await expectText(visitorPage, "Bring <b>boots</b>");

  await chooseFromMenu(page, "Edit announcement", "Options for Rain");
  await findField(page, "Text").fill("Cancelled");
  await pressButton(page, "Save");
  await expectText(visitorPage, "Cancelled");

  await chooseFromMenu(page, "Delete announcement", "Options for Rain");
  await pressInSheet(page, "Delete permanently");
  await expectText(visitorPage, "No announcements yet");
});

test("leaving a half-written announcement asks first", async ({ openApp, owner }) => {
  const { championshipId } = await createPublishedChampionship(owner, { teams: [] });
  const page = await openApp(`/championship/${championshipId}?tab=board`, owner);
  await pressButton(page, "New announcement");
  await findField(page, "Title").fill("Rain");

  await pressButton(page, "Back");
  await pressInSheet(page, "Cancel");

  await expect(findField(page, "Title")).toHaveValue("Rain");
});

test("photos are resized, retried after a failure, and shown in the viewer", async ({
  openApp,
  owner,
}) => {
  const { championshipId } = await createPublishedChampionship(owner, { teams: [] });
  const page = await openApp(`/championship/${championshipId}`, owner);
  await openTab(page, "Gallery");
  await expectText(page, "No photos yet");
  let hasFailed = false;
  await page.route("**/photos", (route) => {
    if (hasFailed || route.request().method() !== "POST") return route.fallback();
    hasFailed = true;
    return route.abort();
  });
  const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer: await createJpeg(4000, 3000) };

  await chooseFiles(page, () => pressButton(page, /^Add photos/), [file, file]);
  await pressButton(page, "Retry");
  await pressButton(page, "Photo 1 of 2");
  await pressButton(page, "Next photo");

  await expectText(page, "Photo 2 of 2");
  expect((await owner.listPhotos({ championshipId })).items[0]).toMatchObject({
    width: 1600,
    height: 1200,
  });
});

test("a reported championship reaches the operator, who removes it", async ({
  openApp,
  server,
  owner,
}) => {
  const { championshipId } = await createPublishedChampionship(owner, {
    name: "Spam Cup",
    teams: [],
  });
  const page = await openApp(
    `/championship/${championshipId}`,
    await createAccount(server, "Fay Fan"),
  );
  await chooseFromMenu(page, "Report abuse");
  await findField(page, "What is wrong with it?").fill("It sells fake tickets");
  await pressInSheet(page, "Send");
  await expectText(page, "We'll review it.");

  expect(await runOperator(server, "list-reports")).toContain("It sells fake tickets");
  await runOperator(server, "remove-championship", championshipId);

  await expectText(page, "Not available");
  await expect(findText(page, "Spam Cup")).toBeHidden();
});
