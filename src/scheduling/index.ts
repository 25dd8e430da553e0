export * from "./components/SchedulingScreen";
