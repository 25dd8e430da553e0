import { createClient } from "../dev/scenarios/accounts";
import {
  enterCode,
  expectText,
  fillScore,
  findField,
  openTab,
  pressButton,
  pressInSheet,
  selectOption,
  signInAsNewUser,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createDerby } from "./support/scenarios";

test("the intro leads to sign-in and is shown once", async ({ openApp }) => {
  const page = await openApp("/");
  for (const name of ["Next", "Next", "Get started"]) await pressButton(page, name);
  await findField(page, "Email").waitFor();

  await page.goto("/");

  await expect(findField(page, "Email")).toBeVisible();
});

test("a wrong code shows the server's message in the device's language", async ({ openApp }) => {
  const page = await openApp("/sign-in", undefined, { locale: "pt-BR" });
  await findField(page, "E-mail").fill(`${crypto.randomUUID()}@copaviva.test`);
  await pressButton(page, "Enviar código");

  await findField(page, "Código de acesso").fill("000000");

  await expectText(page, "O código está errado ou expirou.");
});

test("the language can be changed in Profile", async ({ openApp, owner }) => {
  const page = await openApp("/profile", owner);

  await selectOption(page, "Português");

  await expectText(page, "Lembretes por e-mail");
  await expect.poll(async () => (await owner.getMe({})).language).toBe("pt-BR");
});

test("a 401 returns to sign-in and keeps the draft for the same user", async ({
  openApp,
  server,
  owner,
}) => {
  const { matchPath, homeCaptain } = await createDerby(server, owner);
  const page = await openApp(`${matchPath}/report`, homeCaptain);
  await fillScore(page, 4, 2);
  await homeCaptain.signOut({});

  await page.reload();
  await expectText(page, "Your session has ended.");
  await enterCode(page, server, homeCaptain.user.email);

  await expectText(page, "Send result · 4–2");
});

test("a second user of the device finds nothing of the first", async ({
  openApp,
  server,
  owner,
}) => {
  const { championshipId, matchPath, homeCaptain } = await createDerby(server, owner, {
    membersOnly: true,
  });
  const page = await openApp(`${matchPath}/report`, homeCaptain);
  await findField(page, "Note (optional)").fill("Private remark");
  await page.goto("/profile");

  await pressButton(page, "Sign out");
  await pressInSheet(page, "Sign out");
  await signInAsNewUser(page, server, "Second User");

  await expectText(page, "Create your first championship");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`Private remark|Lions|${championshipId}|${homeCaptain.user.id}`),
  );
});

test("deleting an account first names the championships that go with it", async ({
  openApp,
  server,
  owner,
}) => {
  const { championshipId } = await createDerby(server, owner, { name: "Doomed Cup" });
  const page = await openApp("/", owner);
  await expectText(page, "Doomed Cup");
  await openTab(page, "Profile");
  await pressButton(page, "Delete account");
  await expectText(page, "deleted for everyone: Doomed Cup");

  await pressInSheet(page, "Delete permanently");

  await expect(findField(page, "Email")).toBeVisible();
  await expect(createClient(server.api).getChampionship({ championshipId })).rejects.toMatchObject({
    status: 404,
  });
});

test("deleting a championship returns to an empty home", async ({ openApp, server, owner }) => {
  const { path } = await createDerby(server, owner);
  const page = await openApp(`${path}/admin`, owner);

  await pressButton(page, "Delete championship");
  await pressInSheet(page, "Delete permanently");

  await expectText(page, "Create your first championship");
});
