export * from "./components/RoundPicker";
export * from "./components/ScheduleTab";
