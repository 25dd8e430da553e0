export * from "./components/PlayerForm";
export * from "./components/PlayerMenu";
export * from "./components/SuspensionSection";
export * from "./components/TeamScreen";
export * from "./components/WithdrawalScreen";
