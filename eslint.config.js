import js from "@eslint/js"
import reactHooks from "eslint-plugin-react-hooks"
import { defineConfig, globalIgnores } from "eslint/config"
import globals from "globals"
import typescript from "typescript-eslint"

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "*.config.ts"]

const devImports = {
  group: ["@sekka/dev", "@sekka/dev/*", "**/dev/**"],
  message: "Product code must not import dev/.",
}
const testImports = { group: ["**/test/**"], message: "Only tests may import test/." }
const appImports = {
  group: ["@sekka/app", "@sekka/app/*", "**/app/src/**"],
  message: "Share code with the app through @sekka/contract.",
}
const serverImports = {
  group: ["@sekka/server/*", "**/server/src/**"],
  message: "Share code with the server through @sekka/contract.",
}
const lucideRootImport = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message:
    "Import lucide-react-native/icons/<name>; the package root doubles the bundle's module count.",
}

const restrictImports = (workspace, patterns) => [
  {
    files: [`${workspace}/**`],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [devImports, ...patterns] },
      ],
    },
  },
  {
    files: [`${workspace}/**`],
    ignores: [...TEST_FILES, "**/*.config.js"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [devImports, testImports, ...patterns] },
      ],
    },
  },
]

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Locale", "DisplayNames", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((member) => ({ ...member, message: "Hermes does not implement this." }))

// NativeWind compiles these classes for the web only, or to sides that do not mirror.
const UNMIRRORED_CLASS = String.raw`/(^|\s)((rtl|ltr):|-?(m[lr]|p[lr]|left|right|space-x)-[0-9[]|border-[se](-|\s|$)|text-(start|end)(\s|$))/`

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/.cache/",
    "**/.data/",
    "app/android/",
    "app/ios/",
    "screenshots/",
    "test-results/",
    "playwright-report/",
  ]),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: [
          "contract/tsconfig.json",
          "server/tsconfig.json",
          "dev/tsconfig.node.json",
          "bench/tsconfig.json",
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: ["app/**/*.{ts,tsx}", "dev/{preview,phone}/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: ["app/tsconfig.json", "dev/tsconfig.json"] } },
  },
  restrictImports("app", [serverImports, lucideRootImport]),
  restrictImports("server", [appImports]),
  restrictImports("contract", [appImports, serverImports]),
  {
    files: ["app/**", "contract/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES,
        {
          object: "I18nManager",
          property: "isRTL",
          message: "It is fixed until restart; use the language's direction.",
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] Literal[value=${UNMIRRORED_CLASS}]`,
          message:
            "This class does not mirror on phones; use ms-, me-, ps-, pe-, start-, end- or gap-.",
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, "**/*.{js,cjs,mjs}"],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
)
