import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { createDirectoryStorage } from "@sekka/server/platform/files/directoryStorage.ts"
import { createScratchDatabase, dropDatabase } from "../../../dev/server/localDatabase.ts"
import { startDevServer } from "../../../dev/server/startDevServer.ts"
import { buildWebExport, serveWebExport } from "./webExport.ts"

/** Prepares the web export, and the empty and the seeded database that each test copies. */
export default async function prepareJourneys() {
  const sampleFilesDirectory = await mkdtemp(join(tmpdir(), "sekka-files-"))
  const preview = await serveWebExport()
  const databaseUrls = []

  const createTemplate = async (hasSamples) => {
    const databaseUrl = await createScratchDatabase()
    databaseUrls.push(databaseUrl)
    const ports = { files: createDirectoryStorage(sampleFilesDirectory) }
    const server = await startDevServer({ databaseUrl, hasSamples, hasRateLimits: false, ports })
    await server.stop()
    return databaseUrl
  }

  const cleanUp = async () => {
    preview.stop()
    await Promise.all(databaseUrls.map(dropDatabase))
    await rm(sampleFilesDirectory, { recursive: true })
  }

  try {
    const [emptyDatabaseUrl, sampleDatabaseUrl] = await Promise.all([
      createTemplate(false),
      createTemplate(true),
      buildWebExport(),
    ])
    // Workers are separate processes, which inherit the environment.
    process.env.JOURNEY_SETUP = JSON.stringify({
      previewOrigin: preview.origin,
      emptyDatabaseUrl,
      sampleDatabaseUrl,
      sampleFilesDirectory,
    })
    return cleanUp
  } catch (error) {
    await cleanUp()
    throw error
  }
}
