import type { Language, NotificationContent, NotificationType } from "../model";
import { formatMatchSchedule } from "./labels";
import { defineText, localizeText, type LocalizedText } from "./localize";

const NOTIFICATION_TEXT: Record<NotificationType, LocalizedText> = {
  team_requested: defineText("{{team}} asked to join.", "{{team}} pediu para participar."),
  team_approved: defineText(
    "{{team}} was approved. You're in!",
    "{{team}} foi aprovado. Vocês estão dentro!",
  ),
  team_rejected: defineText(
    "The request for {{team}} was rejected.",
    "A inscrição de {{team}} foi recusada.",
  ),
  team_removed: defineText(
    "{{team}} is no longer in the championship.",
    "{{team}} não está mais no campeonato.",
  ),
  result_reported: defineText(
    "Result to confirm: {{match}}.",
    "Resultado para confirmar: {{match}}.",
  ),
  result_disputed: defineText("Result disputed: {{match}}.", "Resultado contestado: {{match}}."),
  result_validated: defineText("Result validated: {{match}}.", "Resultado validado: {{match}}."),
  result_reset: defineText(
    "A correction changed who advances, so {{match}} was reset.",
    "Uma correção mudou quem avança, e {{match}} foi reiniciado.",
  ),
  report_reminder: defineText(
    "Still waiting for your answer: {{match}}.",
    "Ainda falta a sua resposta: {{match}}.",
  ),
  report_overdue: defineText(
    "Unconfirmed for two days: {{match}}.",
    "Sem confirmação há dois dias: {{match}}.",
  ),
  fixtures_generated: defineText(
    "The fixtures were drawn. See who you play.",
    "Os jogos foram sorteados. Veja os confrontos.",
  ),
  match_rescheduled: defineText(
    "Schedule change for {{match}}: {{schedule}}.",
    "Mudança na agenda de {{match}}: {{schedule}}.",
  ),
  schedule_changed: defineText(
    "The schedule changed. See the new dates.",
    "A agenda mudou. Veja as novas datas.",
  ),
  announcement_posted: defineText("New announcement: {{title}}", "Novo aviso: {{title}}"),
  championship_published: defineText(
    "{{organizer}} opened a new championship.",
    "{{organizer}} abriu um novo campeonato.",
  ),
};

export function renderNotification(
  { type, params }: NotificationContent,
  language: Language,
): { title: string; body: string } {
  const { championship = "", scheduledAt = null, venue = null, timeZone = "UTC" } = params;
  const schedule = formatMatchSchedule({ scheduledAt, venue }, timeZone, language);
  return {
    title: championship,
    body: localizeText(NOTIFICATION_TEXT[type], language, { ...params, schedule }),
  };
}
