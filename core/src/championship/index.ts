export * from "./championshipViews";
export * from "./createChampionship";
export * from "./dashboard";
export * from "./lifecycle";
export * from "./moderators";
export * from "./settings";
