export * from "./ChampionshipStore";
export * from "./contexts";
export * from "./handlers";
export * from "./operationHandlers";
export * from "./saveState";
