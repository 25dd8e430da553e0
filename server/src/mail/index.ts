export * from "./mailer";
export * from "./mailText";
