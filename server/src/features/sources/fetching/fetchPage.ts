import { text } from "node:stream/consumers"
import { parsePage } from "../formats/html.ts"
import { SOURCE_LIMITS } from "../limits.ts"
import { SourceError } from "../sourceError.ts"
import type { PoliteClient } from "./politeClient.ts"

const PAGE_REQUEST = { maxBytes: SOURCE_LIMITS.pageBytes, timeoutSeconds: 8 }
// Parsing blocks the event loop, and its time grows with the square of the nesting depth.
const MAX_ELEMENT_COUNT = 15_000

export const fetchPage = async (client: PoliteClient, url: URL) => {
  const { body } = await client.get(url, PAGE_REQUEST)
  const html = await text(body)
  if ((html.match(/<[a-z]/gi)?.length ?? 0) > MAX_ELEMENT_COUNT) {
    throw new SourceError(`the page has more than ${MAX_ELEMENT_COUNT} elements`)
  }
  try {
    return parsePage(html)
  } catch (error) {
    throw error instanceof RangeError ? new SourceError("the page is nested too deeply") : error
  }
}
