const { getSentryExpoConfig } = require("@sentry/react-native/metro")
const { createMetroConfig } = require("./createMetroConfig.js")

if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's origin, such as https://api.example.com")
}

const config = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
})
// Babel plugins read NODE_ENV, which Metro's own cache key omits.
config.cacheVersion = process.env.NODE_ENV

module.exports = createMetroConfig(__dirname, config)
