import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page } from "@playwright/test";
import type { Server } from "./fixtures";

type Scope = Page | Locator;
type Name = string | RegExp;

// Earlier screens of the stack stay in the page, hidden, so every lookup is limited to what is visible.

export function findText(scope: Scope, text: Name) {
  return scope.getByText(text).filter({ visible: true }).first();
}

export function findAll(scope: Scope, testId: string) {
  return scope.getByTestId(testId).filter({ visible: true });
}

export function findButton(scope: Scope, name: Name) {
  return scope.getByRole("button", { name, exact: true });
}

export function findField(scope: Scope, name: Name) {
  return scope.getByLabel(name, { exact: true }).filter({ visible: true });
}

export function pressButton(scope: Scope, name: Name) {
  return findButton(scope, name).click();
}

export function selectOption(scope: Scope, name: Name) {
  return scope.getByRole("radio", { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export function expectText(scope: Scope, text: Name) {
  return expect(findText(scope, text)).toBeVisible();
}

export function pressInSheet(page: Page, name: Name) {
  return pressButton(page.getByRole("dialog"), name);
}

export async function chooseFromMenu(page: Page, item: Name, menuName: Name = /^Options for/) {
  await pressButton(page, menuName);
  await pressInSheet(page, item);
}

export async function signInAsNewUser(page: Page, server: Server, displayName: string) {
  const email = `${crypto.randomUUID()}@copaviva.test`;
  await enterCode(page, server, email);
  await findField(page, "Your name").fill(displayName);
  await pressButton(page, "Continue");
}

export async function enterCode(page: Page, server: Server, email: string) {
  await findField(page, "Email").fill(email);
  await pressButton(page, "Send code");
  await findField(page, "Sign-in code").waitFor();
  await findField(page, "Sign-in code").fill(server.readCode(email));
}

export async function fillBasics(page: Page, name: string) {
  await findField(page, "Championship name").fill(name);
  await pressButton(page, "City: Choose");
  await findField(page, "Search for a city").fill("sao paulo");
  await pressInSheet(page, "São Paulo, SP");
}

/** From a new draft's admin screen to a published championship with fixtures. */
export async function publishWithTeams(page: Page, teamList: string) {
  await pressButton(page, "Add teams");
  await findField(page, "Teams").fill(teamList);
  await pressButton(page, /^Add \d+ teams/);
  await pressButton(findAll(page, "next-step"), "Generate fixtures");
  await expectText(page, "Tap two teams to swap them");
  await pressButton(page, "Generate fixtures");
  await pressButton(page, "Publish");
  await expectText(page, "Set the dates");
}

export async function fillScore(page: Page, homeScore: number, awayScore: number, unit = "Goals") {
  const fields = findField(page, new RegExp(`^${unit}: `));
  await fields.first().fill(String(homeScore));
  await fields.last().fill(String(awayScore));
}

export async function chooseFiles(
  page: Page,
  openPicker: () => Promise<void>,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), openPicker()]);
  await chooser.setFiles(files);
}

export async function downloadFile(page: Page, buttonName: Name) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

export async function readSharedUrl(page: Page) {
  return (await findAll(page, "share-url").textContent()) ?? "";
}
