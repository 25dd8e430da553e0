export * from "./components/StatisticsTab";
