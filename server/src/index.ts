export type { Mailer, MailMessage } from "./mail";
export { createOpenApiDocument } from "./http";
export type { PushMessage, PushSender } from "./notifications";
export { runOperatorCommand } from "./operator";
export { parseSettings } from "./settings";
export { startServer, stopOnSignals, type ServerServices } from "./startServer";
