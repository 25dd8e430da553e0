export * from "./components/SettingsScreen";
export * from "./components/WizardScreen";
export * from "./describeFormat";
