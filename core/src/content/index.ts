export * from "./announcements";
export * from "./photos";
export * from "./sponsors";
