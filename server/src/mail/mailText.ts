import type { NotificationView } from "@copaviva/core/contract";
import { defineText, localizeText } from "@copaviva/core/messages";
import { LIMITS, type Language } from "@copaviva/core/model";
import type { MailMessage } from "./mailer";

const CODE_SUBJECT = defineText(
  "{{code}} is your Copaviva code",
  "{{code}} é o seu código do Copaviva",
);
const CODE_BODY = defineText(
  "Your sign-in code is {{code}}\n\nIt works once and lasts {{minutes}} minutes. If you didn't ask for it, ignore this email.",
  "Seu código de acesso é {{code}}\n\nEle vale uma vez, por {{minutes}} minutos. Se você não pediu, ignore este e-mail.",
);
const REMINDER_BODY = defineText(
  "{{body}}\n\nOpen it in Copaviva: {{url}}\n\nYou can turn these emails off under Profile.",
  "{{body}}\n\nAbra no Copaviva: {{url}}\n\nVocê pode desativar estes e-mails em Perfil.",
);

export function buildCodeMail(to: string, code: string, language: Language): MailMessage {
  const params = { code, minutes: LIMITS.codeLifetimeMinutes };
  return {
    to,
    subject: localizeText(CODE_SUBJECT, language, params),
    text: localizeText(CODE_BODY, language, params),
  };
}

export function buildReminderMail(
  recipient: { email: string; language: Language },
  { title, body, path }: NotificationView,
  publicUrl: string,
): MailMessage {
  return {
    to: recipient.email,
    subject: `${title}: ${body}`,
    text: localizeText(REMINDER_BODY, recipient.language, { body, url: publicUrl + path }),
  };
}
