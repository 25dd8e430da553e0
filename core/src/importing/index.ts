export * from "./parseImport";
export type { ImportMode, ImportProblem } from "./types";
