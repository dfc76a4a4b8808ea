module.exports = require("@sekka/app/babel.config.js")
