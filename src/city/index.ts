export * from "./components/CityPicker";
export * from "./components/TimeZoneField";
export type { City } from "./cities";
