export * from "./components/PlayerScreen";
