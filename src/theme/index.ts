export { colors } from "@copaviva/core/brand";
export * from "./fonts";
export * from "./Surface";
