import { defineText } from "@copaviva/core/messages";

export const sharing = {
  asText: defineText("Share as text", "Enviar texto"),
  calendar: defineText("Calendar", "Calendário"),
  copyFeed: defineText("Copy the calendar's address", "Copiar o endereço do calendário"),
  copyFeedHint: defineText(
    "For Google Calendar or Outlook: add it “from URL”.",
    "No Google Agenda ou Outlook, adicione “do URL”.",
  ),
  printSheet: defineText("Print the match sheet", "Imprimir a súmula"),
  registrations: defineText("Registrations", "Inscrições"),
  spreadsheets: defineText("Spreadsheets (CSV)", "Planilhas (CSV)"),
  subscribe: defineText("Add to my calendar", "Adicionar ao meu calendário"),
  subscribeHint: defineText(
    "Events update when a match moves.",
    "Os eventos se atualizam quando um jogo muda.",
  ),
  title: defineText("Calendar and exports", "Calendário e exportações"),
};
