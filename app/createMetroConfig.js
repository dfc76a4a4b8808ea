const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

/** The Metro configuration for a project at `projectRoot` that bundles the app's source. */
exports.createMetroConfig = (projectRoot, config = getDefaultConfig(projectRoot)) => {
  config.maxWorkers = 2
  // Phones start faster when a module is evaluated at first use, which is React Native's default.
  config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform !== "web" },
  })

  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
