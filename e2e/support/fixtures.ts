import { runOperatorCommand } from "@copaviva/server";
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { createStorageState } from "../../dev/harness/chromium";
import { BUILT_SERVER_ARGUMENTS, createDeployment } from "../../dev/harness/deployment";
import type { ServerVariables } from "../../dev/harness/environment";
import { createAccount, type Account, type Backend } from "../../dev/scenarios/accounts";

export { expect } from "@playwright/test";

export type Server = Backend & { baseUrl: string; variables: ServerVariables };

type Fixtures = {
  owner: Account;
  /** Opens `path` on a new device, signed in as `account` if one is given. */
  openApp: (path: string, account?: Account, options?: BrowserContextOptions) => Promise<Page>;
};

/** Runs against the production server and web build, with real PostgreSQL and SMTP. */
export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    async ({}, provide) => {
      const deployment = await createDeployment(BUILT_SERVER_ARGUMENTS);
      await provide({ ...(await deployment.startInstance()), variables: deployment.variables });
      await deployment.stop();
    },
    { scope: "worker" },
  ],

  owner: async ({ server }, provide) => provide(await createAccount(server, "Olivia Organizer")),

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (path, account, options) => {
      const context = await browser.newContext({
        baseURL: server.baseUrl,
        storageState: createStorageState(server.baseUrl, account),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(path);
      await page.locator("#preview").waitFor({ state: "detached" });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export function runOperator(server: Server, ...args: string[]) {
  return runOperatorCommand(server.variables.DATABASE_URL, args);
}
