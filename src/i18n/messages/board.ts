import { defineText } from "@copaviva/core/messages";

export const board = {
  audience: defineText(
    "Captains, linked players and followers are notified of each new announcement.",
    "Capitães, jogadores vinculados e seguidores são notificados de cada novo aviso.",
  ),
  bodyField: defineText("Text", "Texto"),
  compose: defineText("New announcement", "Novo aviso"),
  delete: defineText("Delete announcement", "Excluir aviso"),
  deleteMessage: defineText(
    "“{{title}}” will be removed for everyone.",
    "“{{title}}” será removido para todos.",
  ),
  edit: defineText("Edit announcement", "Editar aviso"),
  edited: defineText("edited", "editado"),
  emptyMessage: defineText(
    "The organizer's announcements will appear here.",
    "Os avisos da organização vão aparecer aqui.",
  ),
  emptyTitle: defineText("No announcements yet", "Ainda não há avisos"),
  post: defineText("Post", "Publicar"),
  titleField: defineText("Title", "Título"),
};
