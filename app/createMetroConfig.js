const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

/** The Metro configuration for a project at `projectRoot` that bundles the app's source. */
exports.createMetroConfig = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), maxWorkers: 2 },
    {
      input: path.join(__dirname, "global.css"),
      configPath: path.join(__dirname, "tailwind.config.js"),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  )
