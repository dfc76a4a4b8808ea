import { execFile } from "node:child_process"
import { mkdir, readFile, stat } from "node:fs/promises"
import { createRequire } from "node:module"
import { dirname, join } from "node:path"
import { promisify } from "node:util"
import { runExpo } from "../../dev/expoCli.ts"

const APP_DIRECTORY = join(import.meta.dirname, "../../app")
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, ".cache/release")
const HERMESC_PATHS = {
  "linux-x64": "linux64-bin/hermesc",
  "darwin-x64": "osx-bin/hermesc",
  "darwin-arm64": "osx-bin/hermesc",
  "win32-x64": "win64-bin/hermesc.exe",
}

const runProgram = promisify(execFile)
const { resolve } = createRequire(import.meta.url)
const hermescPath = HERMESC_PATHS[`${process.platform}-${process.arch}`]

export const HAS_HERMESC = hermescPath !== undefined

/** Bundles index.js with the command that Gradle and Xcode run for a release. */
export const buildReleaseBundle = async (platform, apiUrl) => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  const path = join(OUTPUT_DIRECTORY, `${platform}.bundle`)
  const options = {
    "--platform": platform,
    "--dev": "false",
    "--minify": "false",
    "--unstable-transform-profile": "hermes",
    "--entry-file": join(APP_DIRECTORY, "index.js"),
    "--bundle-output": path,
    "--sourcemap-output": `${path}.map`,
  }
  await runExpo(["export:embed", ...Object.entries(options).flat()], {
    cwd: APP_DIRECTORY,
    // Under Vitest's NODE_ENV, Babel would embed debugging data that no release contains.
    env: { NODE_ENV: "production", EXPO_PUBLIC_API_URL: apiUrl },
  })
  const { sources } = JSON.parse(await readFile(`${path}.map`, "utf8"))
  return { path, sources, code: await readFile(path, "utf8") }
}

/** Compiles a bundle to Hermes bytecode and returns its size in bytes. */
export const compileToBytecode = async (bundlePath) => {
  const compilerPath = join(
    dirname(resolve("hermes-compiler/package.json")),
    "hermesc",
    hermescPath,
  )
  const outputPath = `${bundlePath}.hbc`
  await runProgram(compilerPath, [
    "-O",
    "-w",
    "-emit-binary",
    "-output-source-map",
    "-out",
    outputPath,
    bundlePath,
  ])
  return (await stat(outputPath)).size
}

/** The names of the React Native libraries and Expo modules that a native build would link. */
export const listLinkedLibraries = async (platform, environment = {}) => {
  const runAutolinking = async (command) => {
    const { stdout } = await runProgram(
      process.execPath,
      [resolve("expo/bin/autolinking"), command, "--json", "--platform", platform],
      { cwd: APP_DIRECTORY, env: { ...process.env, ...environment } },
    )
    return JSON.parse(stdout)
  }
  const [{ dependencies }, { modules }] = await Promise.all(
    ["react-native-config", "resolve"].map(runAutolinking),
  )
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)]
}
