export * from "./components/DiscoverScreen";
