import { defineText } from "@copaviva/core/messages";

export const discovery = {
  allSports: defineText("All sports", "Todas"),
  chooseOrigin: defineText("Where to look", "Onde procurar"),
  emptyMessage: defineText(
    "Try a wider radius or another sport, or start one yourself.",
    "Tente um raio maior ou outra modalidade, ou crie o seu.",
  ),
  emptyTitle: defineText("No open championships nearby", "Nenhum campeonato aberto por perto"),
  nearMe: defineText("Near me", "Aqui"),
  noLocation: defineText(
    "We couldn't get your location. Pick a city instead.",
    "Não conseguimos a sua localização. Escolha uma cidade.",
  ),
  noMatchMessage: defineText(
    "Only open championships are listed. The others need an invite.",
    "Só os campeonatos abertos aparecem aqui. Os outros exigem convite.",
  ),
  noMatchTitle: defineText("Nothing by that name", "Nada com esse nome"),
  radius: defineText("Distance", "Distância"),
  search: defineText("Search by name", "Buscar pelo nome"),
  title: defineText("Discover", "Descobrir"),
  useLocation: defineText("Use my location", "Usar minha localização"),
  useProfileCity: defineText("My city: {{city}}", "Minha cidade: {{city}}"),
};
