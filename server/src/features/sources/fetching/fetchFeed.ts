import { createReadStream } from "node:fs"
import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { readRecords } from "../formats/readRecords.ts"
import { SOURCE_LIMITS } from "../limits.ts"
import type { PoliteClient } from "./politeClient.ts"

const FEED_REQUEST = { maxBytes: SOURCE_LIMITS.streamBytes, timeoutSeconds: 300 }

/** Downloads first, so that a slow import does not hold the site's connection open. */
async function* readThroughTemporaryFile(body: AsyncIterable<Uint8Array>) {
  const directory = await mkdtemp(join(tmpdir(), "sekka-feed-"))
  try {
    const path = join(directory, "feed")
    await writeFile(path, body)
    yield* readRecords(createReadStream(path))
  } finally {
    await rm(directory, { recursive: true })
  }
}

export const fetchFeed = async (
  client: PoliteClient,
  url: URL,
  headers?: Record<string, string>,
) => {
  const { body, ...response } = await client.get(url, { ...FEED_REQUEST, headers })
  return { ...response, records: readThroughTemporaryFile(body) }
}
