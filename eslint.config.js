const { readdirSync } = require("node:fs");
const path = require("node:path");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];
const SHARED_DIRECTORIES = ["api", "components", "i18n", "lib", "theme"];

function listDirectories(parent) {
  return readdirSync(path.join(__dirname, parent), { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && entry.name !== "__tests__")
    .map((entry) => entry.name);
}

/** Code in `importers` may reach each of the `modules` under `parent` only through its index.ts. */
function createIndexZones(parent, modules, importers = []) {
  return modules.map((name) => ({
    target: [
      ...listDirectories(parent)
        .filter((other) => other !== name)
        .map((other) => `${parent}/${other}`),
      ...importers,
    ],
    from: `${parent}/${name}`,
    except: ["./index.ts"],
    message: `Import ${name} through its index.ts.`,
  }));
}

const features = listDirectories("src").filter((name) => !SHARED_DIRECTORIES.includes(name));
const tooling = ["dev", "test", "e2e", "bench"];
const importZones = [
  { target: "core", from: ["app", "src", "server", ...tooling] },
  { target: "server", from: ["app", "src", ...tooling] },
  { target: "src", from: ["app", "server", ...tooling] },
  { target: ["app", "index.tsx"], from: ["core", "server", ...tooling] },
  {
    target: SHARED_DIRECTORIES.map((name) => `src/${name}`),
    from: features.map((name) => `src/${name}`),
    message: "Shared code must not depend on a feature.",
  },
  ...createIndexZones("src", features, ["app"]),
  ...createIndexZones("core/src", listDirectories("core/src")),
  ...createIndexZones("server/src", listDirectories("server/src")),
];

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    ".cache",
    "test-results",
    "playwright-report",
    "**/expo-env.d.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "tsconfig.json" } },
      "import/internal-regex": "^@/",
    },
    rules: {
      "import/no-duplicates": ["error", { "prefer-inline": true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@copaviva/**", group: "external" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          named: { enabled: true, types: "types-last" },
          "newlines-between": "never",
        },
      ],
      // TypeScript checks these, and far faster.
      "import/namespace": "off",
      "import/export": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  // Playwright requires a fixture's first parameter to be an object pattern.
  { files: ["e2e/**"], rules: { "no-empty-pattern": "off" } },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/no-import-type-side-effects": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["core/**", "src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-nodejs-modules": "error",
      // Tests run on Node, which has these; Hermes does not.
      "no-restricted-properties": [
        "error",
        ...["toSorted", "isWellFormed", "toWellFormed"].map((property) => ({ property })),
        ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
        ...[
          "ListFormat",
          "RelativeTimeFormat",
          "Segmenter",
          "DisplayNames",
          "supportedValuesOf",
        ].map((property) => ({ object: "Intl", property })),
      ],
    },
  },
  {
    files: ["core/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex: "^(react|expo)" }] }] },
  },
]);
