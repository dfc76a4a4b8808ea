const path = require("node:path")

// These packages are published as untranspiled source or as ES modules.
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@react-navigation",
  "standard-navigation",
  "@?expo",
  "nativewind",
  "@gorhom",
  "@shopify/flash-list",
  "lucide-react-native",
  "lottie-react-native",
  "@reduxjs",
  "immer",
  "react-redux",
  "react-error-boundary",
  "@formatjs",
]

const babelTransform = [
  "babel-jest",
  {
    configFile: path.join(__dirname, "babel.config.js"),
    caller: { name: "metro", bundler: "metro", platform: "android" },
  },
]

module.exports = {
  preset: "jest-expo/android",
  roots: ["<rootDir>/src", "<rootDir>/../test/app"],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/../test/app/mockNativeModules.ts",
  ],
  setupFilesAfterEnv: ["<rootDir>/../test/app/setUpTests.ts"],
  transform: { "\\.[jt]sx?$": babelTransform, "\\.mjs$": babelTransform },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  maxWorkers: 2,
  // With a cold cache, React Native's lazily loaded modules are transformed during the first test.
  testTimeout: 60_000,
}
