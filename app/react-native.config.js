const path = require("node:path")

// An entry point other than index.js may need a native library that the app does not depend on.
const extraLibraries = process.env.SEKKA_EXTRA_NATIVE_LIBRARIES?.split(",").filter(Boolean) ?? []

module.exports = {
  dependencies: Object.fromEntries(
    extraLibraries.map((name) => [
      name,
      { root: path.dirname(require.resolve(`${name}/package.json`)) },
    ]),
  ),
}
