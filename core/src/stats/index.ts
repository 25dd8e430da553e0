export * from "./computeStats";
export * from "./playerStats";
export * from "./suspensions";
