export * from "./components/AnnouncementScreen";
export * from "./components/BoardTab";
