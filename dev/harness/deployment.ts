import type { Backend } from "../scenarios/accounts";
import { createTemporaryEnvironment, findLatestCode, type ServerVariables } from "./environment";
import { startMailServer, type MailServer } from "./mailServer";
import { startServerProcess, type ServerProcess } from "./serverProcess";

export const BUILT_SERVER_ARGUMENTS = ["server/dist/main.js"];
export const SOURCE_SERVER_ARGUMENTS = ["--import", "tsx", "server/src/main.ts"];

export type Instance = ServerProcess & Backend;

export type Deployment = {
  variables: ServerVariables;
  mailServer: MailServer;
  startInstance: (overrides?: Record<string, string>) => Promise<Instance>;
  listProcessIds: () => number[];
  stop: () => Promise<void>;
};

/** Production server processes that share a temporary database, media directory and SMTP server. */
export async function createDeployment(nodeArguments: string[]): Promise<Deployment> {
  const { variables, dispose } = await createTemporaryEnvironment();
  const mailServer = await startMailServer();
  const processes: ServerProcess[] = [];
  return {
    variables,
    mailServer,
    async startInstance(overrides) {
      const serverProcess = await startServerProcess(nodeArguments, {
        ...variables,
        SMTP_URL: mailServer.url,
        ...overrides,
      });
      processes.push(serverProcess);
      return { ...serverProcess, readCode: (email) => findLatestCode(mailServer.messages, email) };
    },
    listProcessIds: () => processes.flatMap(({ child }) => child.pid ?? []),
    async stop() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop("SIGKILL")));
      await mailServer.stop();
      await dispose();
    },
  };
}
