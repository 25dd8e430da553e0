export * from "./adjustments";
export * from "./computeStandings";
export { createRankingContext, listCriteria, rankAcrossGroups } from "./ranking";
export * from "./teamTotals";
