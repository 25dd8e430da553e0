import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { startLocalServer } from "../harness/localServer";
import { runScript } from "../runScript";
import { createAccount } from "../scenarios/accounts";
import { competitionFile } from "./competitionFile";
import { replayCompetition } from "./replayCompetition";

runScript(async () => {
  const directory = process.argv[2];
  if (!directory) throw new Error("Usage: npm run replay -- DIRECTORY");
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith(".json"));
  if (fileNames.length === 0) throw new Error(`No .json files in ${directory}`);

  const server = await startLocalServer();
  const owner = await createAccount(server, "Replay");
  let failureCount = 0;
  for (const fileName of fileNames) {
    try {
      const competition = competitionFile.parse(
        JSON.parse(await readFile(path.join(directory, fileName), "utf8")),
      );
      console.log(`ok   ${fileName}: ${await replayCompetition(owner, competition)}`);
    } catch (error) {
      failureCount += 1;
      console.error(`FAIL ${fileName}: ${String(error)}`);
    }
  }
  await server.stop();
  console.log(`${fileNames.length - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
});
