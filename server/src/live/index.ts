export * from "./handlers";
export * from "./LiveUpdates";
