import { defineText } from "@copaviva/core/messages";

export const auth = {
  changeEmail: defineText("Use another email", "Usar outro e-mail"),
  code: defineText("Sign-in code", "Código de acesso"),
  codeMessage: defineText(
    "We sent a six-digit code to {{email}}.",
    "Enviamos um código de seis dígitos para {{email}}.",
  ),
  codeTitle: defineText("Check your email", "Confira seu e-mail"),
  displayName: defineText("Your name", "Seu nome"),
  email: defineText("Email", "E-mail"),
  emailHint: defineText(
    "No password: we'll email you a code.",
    "Sem senha: enviamos um código por e-mail.",
  ),
  emailMessage: defineText(
    "New here? The same steps create your account.",
    "Primeira vez? Os mesmos passos criam a sua conta.",
  ),
  expired: defineText(
    "Your session has ended. Sign in again; your drafts are still here.",
    "Sua sessão terminou. Entre de novo; seus rascunhos continuam aqui.",
  ),
  optionalCity: defineText("City (optional)", "Cidade (opcional)"),
  profileMessage: defineText(
    "Other people see this name beside your teams and results.",
    "As outras pessoas veem este nome junto dos seus times e resultados.",
  ),
  profileTitle: defineText("What should we call you?", "Como podemos chamar você?"),
  removeCity: defineText("Remove the city", "Remover a cidade"),
  resend: defineText("Send a new code", "Enviar outro código"),
  resendIn: defineText("New code in {{seconds}} s", "Outro código em {{seconds}} s"),
  sendCode: defineText("Send code", "Enviar código"),
  signIn: defineText("Sign in", "Entrar"),
};
