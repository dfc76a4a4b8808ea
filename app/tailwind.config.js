const path = require("node:path")
const { colors, radii } = require("./src/theme/tokens.json")

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)

/** @type {import("tailwindcss").Config} */
module.exports = {
  // Absolute, because the dev entry points load this file from their own directory.
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [toKebabCase(name), value]),
    ),
    extend: {
      // Tailwind's base styles colour placeholders with this, and its default is too faint.
      colors: { gray: { 400: colors.muted } },
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, value]) => [name, `${value}px`]),
      ),
    },
  },
}
