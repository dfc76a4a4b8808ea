const { createMetroConfig } = require("@sekka/app/createMetroConfig.js")

module.exports = createMetroConfig(__dirname)
