import type { MailMessage } from "@copaviva/server";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { findFreePort, LOOPBACK_HOST } from "./environment";

export type MailServer = {
  url: string;
  messages: MailMessage[];
  start: () => Promise<void>;
  stop: () => Promise<void>;
};

/** A real SMTP server on loopback that keeps what it receives. It can be stopped and started again. */
export async function startMailServer(): Promise<MailServer> {
  const port = await findFreePort();
  const messages: MailMessage[] = [];
  let server: SMTPServer;

  function start(): Promise<void> {
    server = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData(stream, { envelope }, callback) {
        simpleParser(stream).then(({ subject = "", text = "" }) => {
          messages.push({ to: envelope.rcptTo[0]?.address ?? "", subject, text });
          callback();
        }, callback);
      },
    });
    // Tests kill the sending process, which resets its connection.
    server.on("error", () => {});
    return new Promise((resolve) => server.listen(port, LOOPBACK_HOST, resolve));
  }

  await start();
  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    messages,
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
