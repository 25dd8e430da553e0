export * from "./components/ProfileForm";
export * from "./components/SignInScreen";
export * from "./hooks";
