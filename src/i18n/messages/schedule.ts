import { defineText } from "@copaviva/core/messages";

export const schedule = {
  chooseRound: defineText("Choose a round", "Escolha a rodada"),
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
