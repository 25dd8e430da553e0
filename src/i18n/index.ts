export * from "./I18nProvider";
export * from "./instance";
export * from "./language";
