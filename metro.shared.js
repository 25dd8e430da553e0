const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Paths are absolute because the development project in dev/ has another `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] };
  return withNativeWind(config, {
    input: path.join(__dirname, "src/theme/global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
