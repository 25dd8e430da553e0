export * from "./components/CreditsScreen";
export * from "./components/ProfileScreen";
