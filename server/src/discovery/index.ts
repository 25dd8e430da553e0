export * from "./discoveryHandlers";
export * from "./followHandlers";
