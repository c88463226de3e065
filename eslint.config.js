const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

/** Directories of src/, highest first. A directory imports only from those after it. */
const LAYERS = [
  "navigation",
  "features",
  "components",
  "hooks",
  "context",
  "redux",
  "storage",
  "services",
  "i18n",
  "theme",
  "formats",
  "geodesy",
];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: ["./src/App.js", ...LAYERS.slice(0, index).map((higherLayer) => `./src/${higherLayer}`)],
  })),
  {
    target: ["./src/App.js", ...LAYERS.filter((l) => l !== "services").map((l) => `./src/${l}`)],
    from: "./src/services",
    message: "Only index.js imports adapters. Use useServices().",
  },
  { target: ["./src", "./index.js"], from: ["./dev", "./test", "./bench"] },
];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const missingHermesProperties = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter", "DisplayNames", "Locale"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "coverage/"] },
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**", "index.js"],
    rules: {
      "no-console": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "react/jsx-no-literals": "error",
      "no-restricted-properties": [
        "error",
        ...missingHermesProperties,
        { property: "localeCompare", message: "It stalls on Android. Compare precomputed keys." },
      ],
      "no-restricted-globals": [
        "error",
        { name: "TextDecoder", message: "The built-in decodes only UTF-8. Use @exodus/bytes." },
        ...["Buffer", "crypto", "document", "DOMParser", "localStorage", "window"].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...["fetch", "XMLHttpRequest", "WebSocket"].map((name) => ({
          name,
          message: "The app makes no network request of its own.",
        })),
        { name: "__DEV__", message: "Fakes come from dev/index.js, not from a build flag." },
      ],
    },
  },
  {
    files: ["src/formats/**", "src/geodesy/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }],
    },
  },
  { files: ["test/**"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ["**/*.mjs", "**/*.config.js"], languageOptions: { globals: globals.node } },
]);
