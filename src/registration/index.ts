export * from "./components/InviteCodeScreen";
export * from "./components/LinkScreen";
export * from "./components/RegistrationScreens";
export * from "./components/RequestStatus";
export * from "./components/SingleUseLinkSheet";
