export * from "./handlers";
export * from "./PushSender";
export * from "./tasks";
