import { defineText } from "@copaviva/core/messages";

export const inbox = {
  emptyMessage: defineText(
    "Results, requests and schedule changes will appear here.",
    "Resultados, inscrições e mudanças de agenda vão aparecer aqui.",
  ),
  emptyTitle: defineText("Nothing new", "Nada de novo"),
  markAllRead: defineText("Mark all as read", "Marcar tudo como lido"),
  open_one: defineText("Notifications, {{count}} unread", "Notificações, {{count}} não lida"),
  open_other: defineText("Notifications, {{count}} unread", "Notificações, {{count}} não lidas"),
  title: defineText("Notifications", "Notificações"),
  unread: defineText("Unread", "Não lida"),
};
