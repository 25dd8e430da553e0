import {
  parseSettings,
  startServer,
  type MailMessage,
  type PushMessage,
  type ServerServices,
} from "@copaviva/server";
import { createHttpRequests } from "@/api/httpRequests";
import type { Backend } from "../scenarios/accounts";
import { localPurchaseVerifier } from "../stand-ins/purchases";
import {
  createTemporaryEnvironment,
  findFreePort,
  findLatestCode,
  LOOPBACK_HOST,
  type ServerVariables,
} from "./environment";

export type LocalServer = Backend & {
  baseUrl: string;
  variables: ServerVariables;
  mails: MailMessage[];
  pushes: PushMessage[];
  stop: () => Promise<void>;
};

/** The real server in this process, on a temporary database, with stand-ins that record what they get. */
export async function startLocalServer(
  overrides: Record<string, string> = {},
  services: Partial<ServerServices> = {},
): Promise<LocalServer> {
  const { variables, dispose } = await createTemporaryEnvironment();
  const port = await findFreePort();
  const baseUrl = `http://${LOOPBACK_HOST}:${port}`;
  const mails: MailMessage[] = [];
  const pushes: PushMessage[] = [];
  const server = await startServer(
    parseSettings({ ...variables, PORT: String(port), PUBLIC_URL: baseUrl, ...overrides }),
    {
      mailer: { send: async (message) => void mails.push(message) },
      pushSender: { send: async (messages) => void pushes.push(...messages) },
      purchaseVerifier: localPurchaseVerifier,
      ...services,
    },
  );
  return {
    baseUrl,
    variables,
    mails,
    pushes,
    api: createHttpRequests(baseUrl),
    readCode: (email) => findLatestCode(mails, email),
    stop: () => server.stop().then(dispose),
  };
}
