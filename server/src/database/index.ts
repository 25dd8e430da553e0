export * from "./batchLookup";
export * from "./bulkWrites";
export * from "./connection";
export * from "./migrate";
export * from "./schema";
