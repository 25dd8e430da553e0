export * from "./components/ChampionshipScreen";
