export * from "./webRouter";
