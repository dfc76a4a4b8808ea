const { createMetroConfig } = require("./createMetroConfig.js")

if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's origin, such as https://api.example.com")
}

module.exports = createMetroConfig(__dirname)
