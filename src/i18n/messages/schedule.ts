import { defineText } from "@copaviva/core/messages";

export const schedule = {
  chooseRound: defineText("Choose a round", "Escolha a rodada"),
  clash: defineText(
    "On that date a team or venue would be in two matches at once.",
    "Nessa data, um time ou local ficaria em dois jogos ao mesmo tempo.",
  ),
  moveLater: defineText("Move later rounds too", "Mover também as rodadas seguintes"),
  moveLaterHint: defineText(
    "By the same number of days. Times and venues stay.",
    "Pelo mesmo número de dias. Horários e locais não mudam.",
  ),
  newDate: defineText("New date", "Nova data"),
  nextRound: defineText("Next round", "Próxima rodada"),
  postpone: defineText("Postpone this round", "Adiar esta rodada"),
  previousRound: defineText("Previous round", "Rodada anterior"),
};
