import { defineText } from "@copaviva/core/messages";

export const table = {
  behindOn: defineText("Behind on {{criterion}}", "Atrás por {{criterion}}"),
  columns: defineText("Columns", "Colunas"),
  form: defineText("Form", "Últimos"),
  full: defineText("Full", "Completa"),
  nextPlaced: defineText("Best next-placed", "Índice técnico"),
  pointsRule: defineText(
    "Win {{pointsWin}} · Draw {{pointsDraw}} · Loss {{pointsLoss}}",
    "Vitória {{pointsWin}} · Empate {{pointsDraw}} · Derrota {{pointsLoss}}",
  ),
  qualifies: defineText("Qualifying place", "Zona de classificação"),
  summary: defineText("Short", "Resumo"),
};
