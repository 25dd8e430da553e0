export * from "./apiRouter";
export * from "./errors";
export * from "./handlers";
export * from "./openApi";
export * from "./rateLimit";
export * from "./ResponseBody";
