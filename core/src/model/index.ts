export * from "./context";
export * from "./entities";
export * from "./enums";
export * from "./limits";
export * from "./matches";
export * from "./modalities";
export * from "./notifications";
export * from "./state";
