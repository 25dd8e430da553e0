import { defineText } from "@copaviva/core/messages";

export const artwork = {
  bracket: defineText("Bracket", "Chaves"),
  bracketEmpty: defineText(
    "The bracket appears once the fixtures are drawn.",
    "O chaveamento aparece depois do sorteio dos jogos.",
  ),
  create: defineText("Create artwork", "Criar arte"),
  download: defineText("Download image", "Baixar imagem"),
  emptyTitle: defineText("Nothing to show yet", "Ainda não há o que mostrar"),
  feed: defineText("Feed 4:5", "Feed 4:5"),
  fullTime: defineText("Final result", "Resultado final"),
  image: defineText("Image", "Imagem"),
  match: defineText("Match", "Jogo"),
  matchEmpty: defineText(
    "There are no matches until the fixtures are drawn.",
    "Só há jogos depois do sorteio.",
  ),
  midnight: defineText("Midnight", "Noite"),
  ocean: defineText("Ocean", "Oceano"),
  pitch: defineText("Pitch", "Gramado"),
  preview: defineText("Preview of the artwork: {{title}}", "Prévia da arte: {{title}}"),
  round: defineText("Round", "Rodada"),
  roundEmpty: defineText(
    "There are no rounds until the fixtures are drawn.",
    "Só há rodadas depois do sorteio.",
  ),
  scorers: defineText("Scorers", "Ranking"),
  scorersEmpty: defineText(
    "No validated result names a scorer yet.",
    "Nenhum resultado validado indica quem marcou.",
  ),
  share: defineText("Save or share", "Salvar ou compartilhar"),
  size: defineText("Size", "Tamanho"),
  standings: defineText("Table", "Tabela"),
  standingsEmpty: defineText(
    "The table appears once there are teams.",
    "A tabela aparece quando houver times.",
  ),
  story: defineText("Story 9:16", "Story 9:16"),
  sunset: defineText("Sunset", "Pôr do sol"),
  theme: defineText("Colours", "Cores"),
  title: defineText("Artwork", "Artes"),
  watermarkNotice: defineText(
    "The Copaviva mark goes away when the organizer has Copaviva Pro.",
    "A marca do Copaviva some quando o organizador tem o Copaviva Pro.",
  ),
};
