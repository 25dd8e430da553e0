import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findOnPath(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
}

/** Without an `executablePath`, Playwright uses the Chromium that it downloads itself. */
export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath(),
  args: ["--disable-gpu", "--disable-quic"],
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };
