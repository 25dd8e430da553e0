import { defineText } from "@copaviva/core/messages";

export const home = {
  captain: defineText("Captain", "Capitão"),
  confirmResult: defineText("Confirm a result", "Confirme um resultado"),
  create: defineText("Create championship", "Criar campeonato"),
  disputes_one: defineText("{{count}} dispute to settle", "{{count}} contestação para decidir"),
  disputes_other: defineText("{{count}} disputes to settle", "{{count}} contestações para decidir"),
  emptyMessage: defineText(
    "A name and a city are enough to start.",
    "Para começar, bastam um nome e uma cidade.",
  ),
  emptyTitle: defineText("Create your first championship", "Crie seu primeiro campeonato"),
  moderator: defineText("Moderator", "Moderador"),
  needsYou: defineText("Needs you", "Pendências"),
  nextMatch: defineText("Next match", "Próximo jogo"),
  owner: defineText("Organizer", "Organizador"),
  pending: defineText("Request pending", "Inscrição pendente"),
  player: defineText("Player", "Jogador"),
  rejected: defineText("Request rejected", "Inscrição recusada"),
  requests_one: defineText("{{count}} team asks to join", "{{count}} time quer participar"),
  requests_other: defineText("{{count}} teams ask to join", "{{count}} times querem participar"),
  tab: defineText("Home", "Início"),
  title: defineText("My championships", "Meus campeonatos"),
  unconfirmed_one: defineText(
    "{{count}} result not yet confirmed",
    "{{count}} resultado sem confirmação",
  ),
  unconfirmed_other: defineText(
    "{{count}} results not yet confirmed",
    "{{count}} resultados sem confirmação",
  ),
};
