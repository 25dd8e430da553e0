export * from "./components/ReportScreen";
