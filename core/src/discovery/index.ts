export * from "./distance";
export * from "./listing";
