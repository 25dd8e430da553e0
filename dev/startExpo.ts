import { spawn, type ChildProcess } from "node:child_process";
import { TEST_LOGINS } from "./scenarios/demoData";

export const EXPO_PORT = process.env.EXPO_PORT ?? "8081";

/** Serves the app from this directory's entry point. Expo stops when this process does. */
export function startExpo(variables: Record<string, string>): ChildProcess {
  console.log(`App:         http://localhost:${EXPO_PORT}`);
  console.log(`Test logins: ${Object.values(TEST_LOGINS).join(", ")}\n`);
  const expo = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", __dirname, "--dev-client", "--port", EXPO_PORT],
    { stdio: "inherit", env: { ...process.env, ...variables } },
  );
  process.on("exit", () => expo.kill());
  return expo;
}
