export * from "./components/PaywallScreen";
export * from "./components/PlanNotice";
export { useEntitlementSync } from "./hooks";
