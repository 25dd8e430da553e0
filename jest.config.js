const moduleNameMapper = {
  "^@/assets/(.*)$": "<rootDir>/assets/$1",
  "^@/(.*)$": "<rootDir>/src/$1",
};

function createNodeProject(displayName, roots) {
  return {
    displayName,
    roots,
    moduleNameMapper,
    testMatch: ["**/*.test.ts"],
    transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2022" } }] },
    setupFiles: ["<rootDir>/test/support/seedProperties.ts"],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}", "<rootDir>/test/app/*.test.tsx"],
    moduleNameMapper: { "\\.css$": "<rootDir>/test/app/emptyStylesheet.ts", ...moduleNameMapper },
    setupFilesAfterEnv: ["<rootDir>/test/app/setupNativeMocks.ts"],
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|nativewind|uuid))",
      "/node_modules/react-native-reanimated/plugin/",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each worker starts servers, and many would exceed PostgreSQL's default max_connections.
  maxWorkers: 2,
  projects: [
    createNodeProject("core", ["<rootDir>/core"]),
    createNodeProject("server", ["<rootDir>/server/src", "<rootDir>/test/api"]),
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
