export * from "./accounts";
export * from "./championships";
export * from "./competition";
export * from "./social";
