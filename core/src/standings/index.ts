export * from "./adjustments";
export * from "./computeStandings";
export { rankAcrossGroups, createRankingContext } from "./ranking";
export * from "./teamTotals";
