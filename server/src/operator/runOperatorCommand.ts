import { createDatabase } from "../database";
import { createLogger } from "../logger";
import { OPERATOR_COMMANDS } from "./commands";

/** Returns the text to print. Throws with the usage text when `args` name no command. */
export async function runOperatorCommand(databaseUrl: string, args: string[]): Promise<string> {
  const [name, ...operands] = args;
  const command = OPERATOR_COMMANDS.find(({ usage }) => usage.split(" ")[0] === name);
  if (!command) {
    const lines = OPERATOR_COMMANDS.map(({ usage, summary }) => `  ${usage.padEnd(36)}${summary}`);
    throw new Error(["Usage: npm run operator -- COMMAND", ...lines].join("\n"));
  }
  const database = createDatabase(databaseUrl, createLogger("silent"));
  try {
    return await command.run(database, operands);
  } finally {
    await database.$client.end();
  }
}
