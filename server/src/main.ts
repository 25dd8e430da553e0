import { describeError } from "./logger";
import { createSmtpMailer } from "./mail";
import { parseProductionSettings } from "./settings";
import { startServer, stopOnSignals } from "./startServer";

async function main(): Promise<void> {
  const settings = parseProductionSettings(process.env);
  stopOnSignals(
    await startServer(settings, {
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    }),
  );
}

main().catch((error: unknown) => {
  console.error(`Copaviva failed to start: ${describeError(error)}`);
  process.exit(1);
});
