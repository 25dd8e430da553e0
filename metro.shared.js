const { availableParallelism } = require("node:os");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Paths are absolute because the development project in dev/ has another `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = {
    ...getDefaultConfig(projectRoot),
    watchFolders: [__dirname],
    // Metro's default is a single worker on two cores.
    maxWorkers: Math.min(availableParallelism(), 6),
  };
  return withNativeWind(config, {
    input: path.join(__dirname, "src/theme/global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
