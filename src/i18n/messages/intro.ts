import { defineText } from "@copaviva/core/messages";

export const intro = {
  artworkMessage: defineText(
    "Tables, top scorers and brackets become images for your group chat or Instagram.",
    "Tabela, artilharia e chaveamento viram imagens para o grupo ou o Instagram.",
  ),
  artworkTitle: defineText("Ready to post", "Pronto para postar"),
  confirmed: defineText("Confirmed by both captains", "Confirmado pelos dois capitães"),
  fixturesMessage: defineText(
    "Add the teams. Copaviva draws the fixtures, sets the dates and keeps the table.",
    "Inclua os times. O Copaviva sorteia os jogos, marca as datas e cuida da tabela.",
  ),
  fixturesTitle: defineText(
    "Your championship, without the spreadsheet",
    "Seu campeonato, sem planilha",
  ),
  resultsMessage: defineText(
    "One captain reports and the other confirms. If they disagree, you decide.",
    "Um capitão informa e o outro confirma. Se discordarem, você decide.",
  ),
  resultsTitle: defineText("Results everyone trusts", "Resultados em que todos confiam"),
  skip: defineText("Skip", "Pular"),
  start: defineText("Get started", "Começar"),
};
