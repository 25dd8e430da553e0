import { createJpeg } from "../dev/harness/images";
import { createAccount } from "../dev/scenarios/accounts";
import {
  chooseFiles,
  chooseFromMenu,
  expectText,
  findAll,
  findField,
  findText,
  pressButton,
  pressInSheet,
  readSharedUrl,
} from "./support/actions";
import { expect, runOperator, test } from "./support/fixtures";
import { createDerby } from "./support/scenarios";

test("a locked feature leads to the paywall, which sells nothing without Billing", async ({
  openApp,
  server,
  owner,
}) => {
  const { path } = await createDerby(server, owner);
  const page = await openApp(`${path}/admin/moderators`, owner);

  await pressButton(page, "See Copaviva Pro");

  await expectText(page, "Purchases are not available in this build.");
});

test("a moderator joins by link and becomes read-only when the plan ends", async ({
  openApp,
  server,
  owner,
}) => {
  const { path } = await createDerby(server, owner);
  await runOperator(server, "grant-plan", owner.user.email);
  const ownerPage = await openApp(`${path}/admin/moderators`, owner);
  await pressButton(ownerPage, /^Invite a moderator/);
  const page = await openApp(
    await readSharedUrl(ownerPage),
    await createAccount(server, "Mo Derator"),
  );
  await pressButton(page, "Accept");
  await pressButton(page, "Manage");
  await expect(findAll(page, "next-step")).toBeVisible();

  await runOperator(server, "end-plan", owner.user.email);
  await page.reload();

  await expectText(page, "you can look but not change anything");
});

test("a sponsor's logo appears on the public page and on artwork", async ({
  openApp,
  server,
  owner,
}) => {
  const { path } = await createDerby(server, owner);
  await runOperator(server, "grant-plan", owner.user.email);
  const ownerPage = await openApp(`${path}/admin/sponsors`, owner);
  await pressButton(ownerPage, /^Add a sponsor/);
  await findField(ownerPage, "Sponsor's name").fill("Padaria Sol");
  await findField(ownerPage, "Website (optional)").fill("padaria.example");
  await pressInSheet(ownerPage, "Save");
  await chooseFiles(ownerPage, () => chooseFromMenu(ownerPage, "Add a logo"), [
    { name: "logo.jpg", mimeType: "image/jpeg", buffer: await createJpeg() },
  ]);
  await expectText(ownerPage, "https://padaria.example");

  const page = await openApp(path);
  await expect(page.getByRole("link", { name: "Padaria Sol" })).toBeVisible();
  await chooseFromMenu(page, "Create artwork");

  await expect(findAll(page, "artwork").locator("img")).toHaveAttribute("src", /\/media\//);
  await expect(findText(findAll(page, "artwork"), "Copaviva")).toBeHidden();
});

test("a requested badge shows once the operator grants it", async ({ openApp, server, owner }) => {
  const { path } = await createDerby(server, owner);
  await runOperator(server, "grant-plan", owner.user.email);
  const ownerPage = await openApp("/profile", owner);
  await expectText(ownerPage, "Copaviva Pro is active.");
  await pressButton(ownerPage, "Request the verified badge");
  await expectText(ownerPage, "under review");

  await runOperator(server, "grant-badge", owner.user.email);

  await expect(
    (await openApp(path)).getByRole("img", { name: "Verified organizer" }),
  ).toBeVisible();
});
