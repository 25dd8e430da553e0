export * from "./components/TableRows";
export * from "./components/TableTab";
