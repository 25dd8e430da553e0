import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseSettings, startServer, stopOnSignals } from "@copaviva/server";
import { createHttpRequests } from "@/api/httpRequests";
import { findLatestCode } from "./harness/environment";
import { DEV_DATABASE_URL, ensureDevDatabase, runQuery } from "./harness/postgres";
import { runScript } from "./runScript";
import { seedDemoData } from "./scenarios/demoData";
import { localPurchaseVerifier } from "./stand-ins/purchases";
import { createTerminalSenders } from "./stand-ins/terminal";
import { EXPO_PORT, startExpo } from "./startExpo";

/** The address at which a phone on the same network reaches this machine. */
function findNetworkAddress(): string {
  return (
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost"
  );
}

runScript(async () => {
  await ensureDevDatabase();
  const settings = parseSettings({
    PUBLIC_URL: `http://${findNetworkAddress()}:${process.env.PORT ?? 3000}`,
    MEDIA_DIR: path.join(__dirname, ".data/media"),
    CODE_SECRET: "dev-secret",
    WRITES_PER_MINUTE: "10000",
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  const { mails, startPrinting, ...senders } = createTerminalSenders();
  const server = await startServer(settings, {
    ...senders,
    purchaseVerifier: localPurchaseVerifier,
    // Shared links point at the server, but in development Expo serves the pages.
    pageHandler: (request, response) =>
      response.redirect(`http://${request.hostname}:${EXPO_PORT}${request.originalUrl}`),
  });
  stopOnSignals(server);

  if ((await runQuery(DEV_DATABASE_URL, "select from users limit 1")).length === 0) {
    console.log("Creating the demo data…");
    await seedDemoData({
      api: createHttpRequests(`http://localhost:${server.port}`),
      readCode: (email) => findLatestCode(mails, email),
    });
  }
  startPrinting();
  console.log("\nSign-in codes are printed in this terminal.");
  console.log(`Server:      ${settings.PUBLIC_URL} (open it on a phone on the same network)`);
  startExpo({ EXPO_PUBLIC_DEV_SERVER_PORT: String(server.port) }).on("exit", () =>
    process.kill(process.pid),
  );
});
