import { defineText } from "@copaviva/core/messages";

export const profile = {
  account: defineText("Account", "Conta"),
  activeUntil: defineText("Active until {{date}}", "Ativo até {{date}}"),
  badge: defineText("Verified badge", "Selo de verificado"),
  badgeGranted: defineText(
    "Shown on your page and championships",
    "Aparece na sua página e nos seus campeonatos",
  ),
  badgeInReview: defineText("Requested, under review", "Solicitado, em análise"),
  cityData: defineText("City names and positions", "Nomes e posições das cidades"),
  credits: defineText("Credits", "Créditos"),
  deleteAccount: defineText("Delete account", "Excluir conta"),
  deleteMessage: defineText(
    "Your profile, uploads, form answers, follows and notifications will be deleted. In other people's championships your team stays without a captain, and your reports stay under “Deleted user”.",
    "Seu perfil, suas imagens, respostas de inscrição, notificações e quem você segue serão excluídos. Nos campeonatos de outras pessoas, seu time fica sem capitão e seus resultados ficam como “Usuário excluído”.",
  ),
  deleteOwned: defineText(
    "These championships will be deleted for everyone: {{names}}.",
    "Estes campeonatos serão excluídos para todos: {{names}}.",
  ),
  deviceLanguage: defineText("Automatic", "Automático"),
  edit: defineText("Edit profile", "Editar perfil"),
  emailReminders: defineText("Email reminders", "Lembretes por e-mail"),
  emailRemindersHint: defineText(
    "When something needs you and stays unread.",
    "Quando algo depende de você e fica sem leitura.",
  ),
  freePlan: defineText("You're on the free plan", "Você está no plano gratuito"),
  icons: defineText("Icons", "Ícones"),
  language: defineText("Language", "Idioma"),
  plan: defineText("Plan", "Plano"),
  preferences: defineText("Preferences", "Preferências"),
  requestBadge: defineText("Request the verified badge", "Solicitar o selo de verificado"),
  signOut: defineText("Sign out", "Sair"),
  signOutMessage: defineText(
    "Saved championships and unsent drafts will be removed from this device.",
    "Os campeonatos salvos e os rascunhos não enviados serão apagados deste aparelho.",
  ),
  title: defineText("Profile", "Perfil"),
  typeface: defineText("Typeface", "Fonte"),
};
