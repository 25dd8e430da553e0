import path from "node:path";

// This file runs from server/src or, bundled, from server/dist: the same depth either way.
const SERVER_DIRECTORY = path.resolve(__dirname, "..");

export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, "migrations");
export const TEMPLATES_DIRECTORY = path.join(SERVER_DIRECTORY, "templates");
export const WEB_BUILD_DIRECTORY = path.join(SERVER_DIRECTORY, "../dist");
export const FONTS_DIRECTORY = path.join(SERVER_DIRECTORY, "../assets/fonts");
