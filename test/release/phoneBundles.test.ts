import { existsSync } from "node:fs"
import { beforeAll, describe, expect, it } from "vitest"
import appPackage from "../../app/package.json"
import {
  buildReleaseBundle,
  compileToBytecode,
  HAS_HERMESC,
  listLinkedLibraries,
} from "./phoneBuild.ts"

const PLATFORMS = ["android", "ios"]
const API_URL = "https://api.sekka.example"
const MAX_BYTECODE_BYTES = 10_000_000
const NOTIFEE = "@notifee/react-native"
// ESLint bans these in the project's own code, but it does not read dependencies.
const CALLS_MISSING_IN_HERMES = /\.toSorted\(|\b(Object|Map)\.groupBy\(/g
// If the workspaces' versions of these drift apart, npm nests copies and Metro bundles them all.
const SHARED_LIBRARIES = ["@sentry/core", "es-toolkit", "zod"]
const SHARED_LIBRARY_DIRECTORY = new RegExp(`^.*node_modules/(${SHARED_LIBRARIES.join("|")})/`)

describe("the release bundle", () => {
  const bundles = {}

  beforeAll(async () => {
    // One at a time: starting Metro empties the stylesheet that NativeWind shares between builds.
    for (const platform of PLATFORMS)
      bundles[platform] = await buildReleaseBundle(platform, API_URL)
  })

  it.for(PLATFORMS)("for %s takes project files only from app/ and contract/", (platform) => {
    const directories = bundles[platform].sources
      .filter((path) => /\.tsx?$/.test(path) && !path.includes("node_modules"))
      .map((path) => path.replace(process.cwd(), "").split("/")[1])
    expect(new Set(directories)).toEqual(new Set(["app", "contract"]))
  })

  it.for(PLATFORMS)("for %s holds no test and no library of the dev entry points", (platform) => {
    const forbiddenPath = /\.test\.tsx?$|\/(@notifee|@testing-library|react-native-web|react-dom)\//
    expect(bundles[platform].sources.filter((path) => forbiddenPath.test(path))).toEqual([])
  })

  it.for(PLATFORMS)("for %s holds the server's address from the build setting", (platform) => {
    expect(bundles[platform].code.includes(API_URL)).toBe(true)
  })

  it.for(PLATFORMS)("for %s holds no path of the machine that built it", (platform) => {
    expect(bundles[platform].code.includes(process.cwd())).toBe(false)
  })

  it.for(PLATFORMS)("for %s calls no collection method that Hermes lacks", (platform) => {
    expect(bundles[platform].code.match(CALLS_MISSING_IN_HERMES)).toBeNull()
  })

  it.for(PLATFORMS)("for %s holds the compiled utility classes", (platform) => {
    expect(bundles[platform].code.includes('"bg-brand":')).toBe(true)
  })

  it.for(PLATFORMS)(
    "for %s holds one copy of each library that the server also uses",
    (platform) => {
      const directories = bundles[platform].sources.flatMap(
        (path) => SHARED_LIBRARY_DIRECTORY.exec(path)?.[0] ?? [],
      )
      expect([...new Set(directories)]).toHaveLength(SHARED_LIBRARIES.length)
    },
  )

  it.concurrent.for(PLATFORMS)(
    "for %s compiles to under 10 MB of Hermes bytecode",
    async (platform, { annotate, skip }) => {
      skip(!HAS_HERMESC, `hermesc has no binary for ${process.platform} on ${process.arch}`)
      const byteCount = await compileToBytecode(bundles[platform].path)
      await annotate(`${(byteCount / 1_000_000).toFixed(2)} MB`)
      expect(byteCount).toBeLessThan(MAX_BYTECODE_BYTES)
    },
  )
})

describe.for(PLATFORMS)("autolinking for %s", (platform) => {
  let linkedLibraries

  beforeAll(async () => {
    linkedLibraries = await listLinkedLibraries(platform)
  })

  it("links every dependency that has native code", () => {
    const nativeLibraries = Object.keys(appPackage.dependencies).filter((name) =>
      existsSync(`node_modules/${name}/android`),
    )
    expect(nativeLibraries).toContain("react-native-keychain")
    expect(linkedLibraries).toEqual(expect.arrayContaining(nativeLibraries))
  })

  it("leaves out notifee", () => {
    expect(linkedLibraries).not.toContain(NOTIFEE)
  })

  it("links notifee when the build asks for it", async () => {
    expect(
      await listLinkedLibraries(platform, { SEKKA_EXTRA_NATIVE_LIBRARIES: NOTIFEE }),
    ).toContain(NOTIFEE)
  })
})
