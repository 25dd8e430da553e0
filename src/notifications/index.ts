export * from "./components/InboxButton";
export * from "./components/InboxScreen";
export { usePushRegistration } from "./hooks";
