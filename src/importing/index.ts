export * from "./components/ImportScreens";
