export * from "./compareVersions";
export * from "./history";
export * from "./matchViews";
export * from "./mergeConfirmation";
export * from "./resultMachine";
export * from "./submitReport";
export * from "./validateVersion";
