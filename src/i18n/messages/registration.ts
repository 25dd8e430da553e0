import { defineText } from "@copaviva/core/messages";

export const registration = {
  accept: defineText("Accept", "Aceitar"),
  approved: defineText("{{team}} is in the championship.", "{{team}} está no campeonato."),
  cancelRequest: defineText("Cancel the request", "Cancelar a inscrição"),
  askForCaptainLink: defineText(
    "If that team is yours, ask the organizer for its captain link.",
    "Se esse time é o seu, peça ao organizador o link de capitão.",
  ),
  captainLink: defineText(
    "You're invited to captain {{teamName}} in {{championshipName}}",
    "Você tem um convite para ser capitão de {{teamName}} em {{championshipName}}",
  ),
  captainLinkHint: defineText(
    "Send it to one person. Whoever accepts it becomes the captain of {{teamName}}.",
    "Envie para uma pessoa só. Quem aceitar vira capitão de {{teamName}}.",
  ),
  closedMessage: defineText(
    "This championship isn't taking requests here. Talk to its organizer.",
    "Este campeonato não está recebendo inscrições por aqui. Fale com o organizador.",
  ),
  closedTitle: defineText("Registration is closed", "Inscrições fechadas"),
  codeHint: defineText(
    "The organizer has it. You can also paste the invite link.",
    "O organizador tem o código. Você também pode colar o link do convite.",
  ),
  haveCode: defineText("I have an invite code", "Tenho um código de convite"),
  invitation: defineText("Invitation", "Convite"),
  linkAccepted: defineText("Invitation accepted", "Convite aceito"),
  linkUnpublished: defineText(
    "You'll see the championship once the organizer publishes it.",
    "Você verá o campeonato quando o organizador publicar.",
  ),
  moderatorLink: defineText(
    "You're invited to moderate {{championshipName}}",
    "Você tem um convite para moderar {{championshipName}}",
  ),
  moderatorLinkHint: defineText(
    "Send it to one person. Whoever accepts it can run this championship with you.",
    "Envie para uma pessoa só. Quem aceitar poderá gerenciar este campeonato com você.",
  ),
  pending: defineText(
    "The request for {{team}} is with the organizer. You'll be notified of the answer.",
    "A inscrição de {{team}} está com o organizador. Você será avisado da resposta.",
  ),
  playerLink: defineText(
    "Link your account to {{playerName}} of {{teamName}} in {{championshipName}}",
    "Vincule sua conta a {{playerName}}, de {{teamName}}, em {{championshipName}}",
  ),
  playerLinkHint: defineText(
    "Send it to {{playerName}} only. Accepting it links this player to their account.",
    "Envie só para {{playerName}}. Ao aceitar, este jogador fica vinculado à conta da pessoa.",
  ),
  register: defineText("Register team", "Inscrever time"),
  rejected: defineText(
    "The organizer rejected the request for {{team}}.",
    "O organizador recusou a inscrição de {{team}}.",
  ),
  sendRequest: defineText("Send request", "Enviar inscrição"),
  signInReason: defineText(
    "Sign in to register your team for {{championship}}.",
    "Entre para inscrever seu time em {{championship}}.",
  ),
  singleUseTitle: defineText("Single-use link", "Link de uso único"),
  typeCode: defineText("Enter an invite code", "Digitar código de convite"),
};
