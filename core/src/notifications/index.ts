export * from "./createNotification";
export * from "./notificationView";
export * from "./reminders";
