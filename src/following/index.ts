export * from "./components/FollowButton";
export * from "./components/FollowingScreen";
export * from "./components/OrganizerScreen";
