export * from "./ChampionshipStore";
export { VERSION_CHANNEL } from "./changeLog";
export * from "./contexts";
export * from "./handlers";
export * from "./operationHandlers";
export * from "./saveState";
