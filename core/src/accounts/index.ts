export * from "./eraseUser";
export * from "./plan";
export * from "./signInCode";
export * from "./userViews";
