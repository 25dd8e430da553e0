export * from "./instance";
export * from "./language";
