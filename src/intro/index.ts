export * from "./components/IntroScreen";
