import { open } from "node:fs/promises"
import { createLinkLoader } from "./fetching/linkLoader.ts"
import { createPoliteClient } from "./fetching/politeClient.ts"
import { readRecords } from "./formats/readRecords.ts"
import { type ImportListener, importPostings } from "./importPostings.ts"
import { SOURCE_LIMITS } from "./limits.ts"
import type { PollContext } from "./pollSource.ts"
import { readPostings } from "./readPostings.ts"
import { createTooLargeError, SourceError } from "./sourceError.ts"

export async function* readFileRecords(path: string) {
  const file = await open(path).catch((error: NodeJS.ErrnoException) => {
    throw new SourceError(error.code === "ENOENT" ? "no such file" : error.message)
  })
  try {
    const stats = await file.stat()
    if (stats.isDirectory()) throw new SourceError("a directory, not a file")
    if (stats.size > SOURCE_LIMITS.streamBytes) throw createTooLargeError(SOURCE_LIMITS.streamBytes)

    let isEmpty = true
    for await (const record of readRecords(file.createReadStream())) {
      isEmpty = false
      yield record
    }
    if (isEmpty) throw new SourceError("no postings in it")
  } finally {
    await file.close()
  }
}

export const importFile = async (context: PollContext, path: string, listener?: ImportListener) => {
  const links = createLinkLoader(context, createPoliteClient(context.feedFetcher))
  const { counts } = await importPostings(
    context,
    readPostings(readFileRecords(path), { links }),
    listener,
  )
  return counts
}
