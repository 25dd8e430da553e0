export * from "./handlers";
export { createAuthenticator } from "./sessions";
