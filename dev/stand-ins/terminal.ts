import type { Mailer, MailMessage, PushSender } from "@copaviva/server";

/** A mailer and a push sender that print to the terminal, once `startPrinting` has been called. */
export function createTerminalSenders(): {
  mailer: Mailer;
  pushSender: PushSender;
  mails: MailMessage[];
  startPrinting: () => void;
} {
  const mails: MailMessage[] = [];
  let isPrinting = false;
  return {
    mails,
    startPrinting: () => (isPrinting = true),
    mailer: {
      async send(message) {
        if (isPrinting) console.log(`[mail to ${message.to}] ${message.subject}`);
        else mails.push(message);
      },
    },
    pushSender: {
      async send(messages) {
        if (isPrinting)
          for (const { platform, title, body } of messages)
            console.log(`[push to ${platform}] ${title}: ${body}`);
      },
    },
  };
}
