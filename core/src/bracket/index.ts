export * from "./layout";
export * from "./placeQualifiers";
export * from "./progression";
export * from "./traverseBracket";
