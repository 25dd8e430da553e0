import { defineText } from "@copaviva/core/messages";

export const gallery = {
  add: defineText(
    "Add photos ({{current}} of {{limit}})",
    "Adicionar fotos ({{current}} de {{limit}})",
  ),
  delete: defineText("Delete photo", "Excluir foto"),
  deleteMessage: defineText("It will be removed for everyone.", "Ela será removida para todos."),
  emptyMessage: defineText(
    "The organizer's photos of matches and teams will appear here.",
    "As fotos dos jogos e dos times enviadas pela organização vão aparecer aqui.",
  ),
  emptyTitle: defineText("No photos yet", "Ainda não há fotos"),
  next: defineText("Next photo", "Próxima foto"),
  position: defineText("Photo {{current}} of {{total}}", "Foto {{current}} de {{total}}"),
  previous: defineText("Previous photo", "Foto anterior"),
  uploading: defineText("Uploading…", "Enviando…"),
};
