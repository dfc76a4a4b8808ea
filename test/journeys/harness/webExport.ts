import { createHash } from "node:crypto"
import { once } from "node:events"
import { existsSync } from "node:fs"
import { readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import express from "express"
import { glob } from "tinyglobby"
import { runExpo } from "../../../dev/expoCli.ts"

const ROOT_DIRECTORY = join(import.meta.dirname, "../../..")
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, "dev/.cache/web")
const SOURCE_PATTERNS = [
  "{app,contract}/src/**",
  "dev/{preview,public}/**",
  "{app,dev}/*.*",
  "package-lock.json",
  "!**/*.test.*",
]

const hashSources = async () => {
  const hash = createHash("sha256")
  for (const path of (await glob(SOURCE_PATTERNS, { cwd: ROOT_DIRECTORY })).sort()) {
    hash.update(path).update(await readFile(join(ROOT_DIRECTORY, path)))
  }
  return hash.digest("hex")
}

/** Exports the preview as static files, unless the last export was made from the same sources. */
export const buildWebExport = async () => {
  const markerPath = join(OUTPUT_DIRECTORY, `sources-${await hashSources()}`)
  if (existsSync(markerPath)) return
  await runExpo(["export", "--platform", "web", "--no-minify", "--output-dir", OUTPUT_DIRECTORY], {
    cwd: join(ROOT_DIRECTORY, "dev"),
  })
  await writeFile(markerPath, "")
}

export const serveWebExport = async () => {
  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: OUTPUT_DIRECTORY }))
    .listen(0, "127.0.0.1")
  await once(server, "listening")
  return { origin: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() }
}
