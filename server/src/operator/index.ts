export * from "./runOperatorCommand";
