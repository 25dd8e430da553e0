export * from "./components/ArtworkScreen";
