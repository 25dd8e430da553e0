import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import type { MailMessage } from "@copaviva/server";
import { createTemporaryDatabase } from "./postgres";

export type ServerVariables = Record<string, string> & Record<"DATABASE_URL" | "MEDIA_DIR", string>;

export const LOOPBACK_HOST = "127.0.0.1";

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Server settings for a temporary database and media directory, with rate limits out of the way. */
export async function createTemporaryEnvironment(): Promise<{
  variables: ServerVariables;
  dispose: () => Promise<void>;
}> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "copaviva-media-"));
  return {
    variables: {
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDirectory,
      HOST: LOOPBACK_HOST,
      MAIL_FROM: "Copaviva <no-reply@copaviva.test>",
      CODE_SECRET: "test-secret",
      WRITES_PER_MINUTE: "1000000",
      CODES_PER_HOUR: "1000000",
      LOG_LEVEL: "error",
    },
    async dispose() {
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

export function findLatestCode(messages: MailMessage[], email: string): string {
  const code = messages
    .findLast(({ to, subject }) => to === email && /^\d{6} /.test(subject))
    ?.subject.slice(0, 6);
  if (!code) throw new Error(`No sign-in code was sent to ${email}`);
  return code;
}
