export * from "./components/CalendarRows";
export * from "./components/ExportScreen";
export * from "./components/MatchSheetRow";
