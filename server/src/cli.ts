import { describeError } from "./logger";
import { runOperatorCommand } from "./operator";

async function main(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error("DATABASE_URL is required");
  console.log(await runOperatorCommand(databaseUrl, process.argv.slice(2)));
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
