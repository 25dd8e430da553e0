export * from "./commands";
export * from "./hostRoutes";
export * from "./runCommand";
export * from "./scope";
export * from "./views";
