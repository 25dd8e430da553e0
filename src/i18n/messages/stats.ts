import { defineText } from "@copaviva/core/messages";

export const stats = {
  assists: defineText("Assists", "Assistências"),
  bestAttack: defineText("Best attack", "Melhor ataque"),
  bestDefence: defineText("Best defence", "Melhor defesa"),
  biggestWin: defineText("Biggest win", "Maior vitória"),
  cards: defineText("Cards", "Cartões"),
  conceded_one: defineText(
    "{{conceded}} conceded in {{count}} match",
    "sofreu {{conceded}} em {{count}} jogo",
  ),
  conceded_other: defineText(
    "{{conceded}} conceded in {{count}} matches",
    "sofreu {{conceded}} em {{count}} jogos",
  ),
  emptyMessage: defineText(
    "Rankings and highlights appear after the first validated match.",
    "Rankings e destaques aparecem depois do primeiro jogo validado.",
  ),
  emptyRankingMessage: defineText(
    "Name the players when reporting a result and they will be ranked here.",
    "Indique os jogadores ao informar um resultado e eles aparecem aqui.",
  ),
  emptyRankingTitle: defineText("Nobody in this ranking yet", "Ninguém neste ranking ainda"),
  emptyTitle: defineText("No statistics yet", "Ainda não há números"),
  goalkeepers: defineText("Goalkeepers", "Goleiros"),
  highestScoring: defineText("Highest-scoring match", "Jogo de maior placar"),
  highlights: defineText("Highlights", "Destaques"),
  perMatch: defineText("{{average}} per match", "{{average}} por jogo"),
  ranking: defineText("Ranking", "Ranking"),
  redCount_one: defineText("{{count}} red", "{{count}} vermelho"),
  redCount_other: defineText("{{count}} red", "{{count}} vermelhos"),
  unbeatenRun: defineText("Longest unbeaten run", "Maior invencibilidade"),
  yellowCount_one: defineText("{{count}} yellow", "{{count}} amarelo"),
  yellowCount_other: defineText("{{count}} yellow", "{{count}} amarelos"),
};
