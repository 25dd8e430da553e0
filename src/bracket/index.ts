export * from "./components/BracketTab";
export * from "./components/BracketTree";
export * from "./describeSlot";
