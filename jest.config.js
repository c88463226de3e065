/** Packages that ship only ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native[^/]*",
  "@react-native(-community)?",
  "@react-navigation",
  "expo[^/]*",
  "@expo",
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
  "supercluster",
  "kdbush",
  "@exodus/bytes",
  "encoding-sniffer",
  "entities",
  "saxen",
  "htmlparser2",
  "dom[^/]*",
  "standard-navigation",
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")})/)`];

function createPlatformProject(platform, directory, options) {
  const caller = { name: "metro", bundler: "metro", platform, supportsReactCompiler: true };
  return {
    displayName: `${directory}:${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${directory}/**/*.test.js`],
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }] },
    transformIgnorePatterns,
    ...options,
  };
}

const appOptions = {
  setupFilesAfterEnv: ["<rootDir>/test/support/setupApp.js"],
  moduleNameMapper: {
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "unit",
      testMatch: ["<rootDir>/test/unit/**/*.test.js"],
      transform: { "\\.m?js$": "babel-jest" },
      transformIgnorePatterns,
    },
    createPlatformProject("ios", "services"),
    createPlatformProject("android", "services"),
    createPlatformProject("ios", "app", appOptions),
    createPlatformProject("android", "app", appOptions),
  ],
};
