import { text } from "node:stream/consumers"
import { parsePage } from "../formats/html.ts"
import { SOURCE_LIMITS } from "../limits.ts"
import type { PoliteClient } from "./politeClient.ts"

const PAGE_REQUEST = { maxBytes: SOURCE_LIMITS.pageBytes, timeoutSeconds: 8 }

export const fetchPage = async (client: PoliteClient, url: URL) => {
  const { body } = await client.get(url, PAGE_REQUEST)
  return parsePage(await text(body))
}
