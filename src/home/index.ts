export * from "./components/MyChampionshipsScreen";
