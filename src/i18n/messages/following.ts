import { defineText } from "@copaviva/core/messages";

export const following = {
  championships: defineText("Championships", "Campeonatos"),
  discover: defineText("Find championships", "Encontrar campeonatos"),
  emptyMessage: defineText(
    "Follow a championship for its results, or an organizer to hear of new ones.",
    "Siga um campeonato para ver os resultados, ou um organizador para saber dos próximos.",
  ),
  emptyTitle: defineText("You follow nothing yet", "Você ainda não segue nada"),
  follow: defineText("Follow", "Seguir"),
  following: defineText("Following", "Seguindo"),
  noOpenMessage: defineText(
    "Followers are told when a new one opens.",
    "Quem segue é avisado quando abrir um novo.",
  ),
  noOpenTitle: defineText("No open championships", "Nenhum campeonato aberto"),
  organizers: defineText("Organizers", "Organizadores"),
  title: defineText("Following", "Seguindo"),
  verified: defineText("Verified organizer", "Organizador verificado"),
};
