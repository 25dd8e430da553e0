import { defineText } from "@copaviva/core/messages";

export const championship = {
  abuseHint: defineText(
    "Copaviva's team reviews it. The organizer isn't told who reported.",
    "A equipe do Copaviva analisa. O organizador não sabe quem denunciou.",
  ),
  abuseReason: defineText("What is wrong with it?", "Qual é o problema?"),
  abuseSent: defineText("Thank you. We'll review it.", "Obrigado. Vamos analisar."),
  board: defineText("Board", "Mural"),
  bracket: defineText("Bracket", "Chaves"),
  continueSetup: defineText("Continue setting up", "Continuar a preparação"),
  correctionConfirm: defineText("Reset and save", "Reiniciar e salvar"),
  correctionMessage: defineText(
    "These matches will get other teams and lose their results:",
    "Estes jogos terão outros times e perderão o resultado:",
  ),
  correctionTitle: defineText("This changes who advances", "Isto muda quem avança"),
  draftNotice: defineText(
    "This is a draft. Only its staff can see it.",
    "Isto é um rascunho. Só a organização pode ver.",
  ),
  gallery: defineText("Gallery", "Fotos"),
  myStats: defineText("My statistics", "Minhas estatísticas"),
  myTeam: defineText("My team", "Meu time"),
  noFixtures: defineText("No fixtures yet", "Ainda não há jogos"),
  noFixturesMessage: defineText(
    "This fills in once the teams are in and the fixtures are drawn.",
    "Tudo aparece aqui quando os times entrarem e os jogos forem sorteados.",
  ),
  noTeams: defineText("No teams yet", "Ainda não há times"),
  open: defineText("View championship", "Ver campeonato"),
  organizedBy: defineText("Organized by", "Organizado por"),
  redrawConfirm: defineText("Redraw fixtures", "Sortear de novo"),
  redrawMessage: defineText(
    "The current draw, all dates and venues, and any results awaiting confirmation will be lost.",
    "O sorteio atual, as datas, os locais e os resultados ainda não confirmados serão perdidos.",
  ),
  redrawTitle: defineText("This redraws the fixtures", "Isto refaz os jogos"),
  reportAbuse: defineText("Report abuse", "Denunciar"),
  schedule: defineText("Schedule", "Jogos"),
  shareLink: defineText("Share this page", "Compartilhar esta página"),
  stats: defineText("Stats", "Números"),
  table: defineText("Table", "Tabela"),
  title: defineText("Championship", "Campeonato"),
};
