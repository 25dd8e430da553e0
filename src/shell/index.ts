export * from "./App";
export * from "./ErrorScreens";
export * from "./HomeTabs";
export * from "./RootNavigator";
