export * from "./guards";
export * from "./roles";
