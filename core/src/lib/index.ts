export * from "./collections";
export * from "./random";
export * from "./text";
export * from "./time";
