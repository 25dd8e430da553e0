import { defineText } from "@copaviva/core/messages";

export const billing = {
  active: defineText("Copaviva Pro is active.", "O Copaviva Pro está ativo."),
  annual: defineText("Annual", "Anual"),
  annualPrice: defineText("{{price}} a year", "{{price}} por ano"),
  artworkBenefit: defineText("Artwork without the watermark", "Artes sem marca d'água"),
  badgeBenefit: defineText(
    "A verified organizer page, after review",
    "Página de organizador verificada, após análise",
  ),
  failed: defineText(
    "The store didn't complete the purchase. Your plan hasn't changed.",
    "A loja não concluiu a compra. Seu plano não mudou.",
  ),
  headline: defineText("Run it like a professional", "Organize como profissional"),
  moderatorsBenefit: defineText(
    "Up to {{limit}} moderators to share the work",
    "Até {{limit}} moderadores para dividir o trabalho",
  ),
  monthly: defineText("Monthly", "Mensal"),
  monthlyPrice: defineText("{{price}} a month", "{{price}} por mês"),
  nothingToRestore: defineText(
    "The store has no purchase to restore.",
    "A loja não tem compra para restaurar.",
  ),
  restore: defineText("Restore a purchase", "Restaurar compra"),
  sponsorsBenefit: defineText(
    "Up to {{limit}} sponsors on your page and artwork",
    "Até {{limit}} patrocinadores na página e nas artes",
  ),
  subscribe: defineText("Subscribe", "Assinar"),
  terms: defineText(
    "Renews until you cancel it in your app store.",
    "Renova até você cancelar na loja de aplicativos.",
  ),
  title: defineText("Copaviva Pro", "Copaviva Pro"),
  unavailable: defineText(
    "Purchases are not available in this build.",
    "As compras não estão disponíveis nesta versão.",
  ),
  upgrade: defineText("See Copaviva Pro", "Conhecer o Copaviva Pro"),
  welcome: defineText("Welcome to Copaviva Pro", "Boas-vindas ao Copaviva Pro"),
};
