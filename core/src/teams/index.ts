export * from "./formAnswers";
export * from "./links";
export * from "./playerCommands";
export * from "./registration";
export * from "./teamCommands";
export { buildTeam } from "./teamRules";
export * from "./teamViews";
export * from "./withdrawal";
