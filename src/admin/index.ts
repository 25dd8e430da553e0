export * from "./components/AdjustmentsScreen";
export * from "./components/AdminScreen";
export * from "./components/DrawScreen";
export * from "./components/InviteAdminScreen";
export * from "./components/ModeratorsScreen";
export * from "./components/SponsorsScreen";
export * from "./components/TeamsScreen";
