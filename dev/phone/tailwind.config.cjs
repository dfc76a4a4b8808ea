// Tailwind looks for its configuration in the directory that Metro starts in.
module.exports = require("@sekka/app/tailwind.config.js")
