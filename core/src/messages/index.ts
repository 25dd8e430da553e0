export * from "./DomainError";
export * from "./errorCatalog";
export * from "./labels";
export * from "./localize";
export * from "./notificationText";
export * from "./validationText";
export * from "./vocabulary";
