export * from "./clashes";
export * from "./proposeSchedule";
export * from "./rounds";
export * from "./scheduleCommands";
