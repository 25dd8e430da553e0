export * from "./exportCsv";
