export * from "./components/EventIcon";
export * from "./components/MatchScreen";
export { ConfirmButton } from "./components/ResultActions";
export * from "./components/VersionComparison";
export * from "./hooks";
