import { defineText } from "@copaviva/core/messages";

export const connection = {
  offline: defineText("You're offline", "Você está offline"),
  required: defineText("Needs a connection", "Precisa de conexão"),
  savedAt: defineText("Showing data saved {{time}}", "Dados salvos em {{time}}"),
  timeoutError: defineText(
    "The server is taking too long to answer.",
    "O servidor está demorando para responder.",
  ),
  unreachable: defineText("Offline: can't reach the server", "Offline: sem acesso ao servidor"),
  unreachableError: defineText(
    "No connection to the server. Check your signal.",
    "Sem conexão com o servidor. Confira o sinal.",
  ),
};
