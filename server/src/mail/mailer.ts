import { createTransport } from "nodemailer";

export type MailMessage = { to: string; subject: string; text: string };

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

// Below the app's request timeout, so that the user sees the mail error and not a timeout.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  for (const name of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async send(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
