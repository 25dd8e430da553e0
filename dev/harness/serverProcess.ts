import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { createHttpRequests } from "@/api/httpRequests";
import { findFreePort, LOOPBACK_HOST } from "./environment";

export type ServerProcess = {
  baseUrl: string;
  api: ReturnType<typeof createHttpRequests>;
  child: ChildProcess;
  readOutput: () => string;
  /** Resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Runs `node ...nodeArguments` on a free loopback port and waits until /healthz answers. */
export async function startServerProcess(
  nodeArguments: string[],
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const baseUrl = `http://${LOOPBACK_HOST}:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { NODE_ENV: "production", PORT: String(port), PUBLIC_URL: baseUrl, ...variables },
  });
  const closed = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk: Buffer) => (output += chunk.toString()));

  const api = createHttpRequests(baseUrl);
  while (!(await api.checkHealth())) {
    if (child.exitCode !== null)
      throw new Error(`The server exited with code ${child.exitCode}: ${output}`);
    await sleep(100);
  }
  return {
    baseUrl,
    api,
    child,
    readOutput: () => output,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
