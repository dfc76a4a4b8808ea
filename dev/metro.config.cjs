const { createMetroConfig } = require("@sekka/app/createMetroConfig.js")

const config = createMetroConfig(__dirname)
// Lottie's web player is WebAssembly, which the preview serves itself.
config.resolver.assetExts.push("wasm")

module.exports = config
