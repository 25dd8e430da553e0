import { defineText } from "@copaviva/core/messages";

export const scheduling = {
  addDayOff: defineText("Add a day off", "Incluir dia sem jogos"),
  addTime: defineText("Add a time", "Incluir horário"),
  addVenue: defineText("Add a venue", "Incluir local"),
  applied: defineText("Schedule saved", "Agenda salva"),
  apply: defineText("Apply schedule", "Aplicar agenda"),
  dayOff: defineText("Day off", "Dia sem jogos"),
  enterVenue: defineText("Enter the venue's name.", "Informe o nome do local."),
  firstKickOff: defineText("First match starts at", "O primeiro jogo começa às"),
  kickOff: defineText("Start time", "Horário"),
  matchMinutes: defineText("Match length (minutes)", "Duração do jogo (minutos)"),
  oneDay: defineText("One-day event", "Torneio de um dia"),
  oneDayHint: defineText(
    "Matches follow one another from a start time.",
    "Os jogos acontecem em sequência a partir de um horário.",
  ),
  preview: defineText("See the proposal", "Ver a proposta"),
  proposal: defineText("Proposed schedule", "Agenda proposta"),
  restHours: defineText("Minimum rest (hours)", "Descanso mínimo (horas)"),
  restMinutes: defineText("Minimum rest (minutes)", "Descanso mínimo (minutos)"),
  startDate: defineText("Start date", "Data de início"),
  summary: defineText(
    "{{matches}}, from {{first}} to {{last}}. Played matches stay as they are.",
    "{{matches}}, de {{first}} a {{last}}. Os jogos já disputados não mudam.",
  ),
  title: defineText("Schedule matches", "Agendar os jogos"),
  weekdays: defineText("Days of the week", "Dias da semana"),
  weekly: defineText("Week by week", "Semana a semana"),
  weeklyHint: defineText(
    "Each team plays at most once a day.",
    "Cada time joga no máximo uma vez por dia.",
  ),
};
