import { SOURCE_LIMITS } from "../limits.ts"
import { createTooLargeError } from "../sourceError.ts"
import type { TextChunks } from "./sourceRecord.ts"

export type ByteChunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>

/** Decodes UTF-8, dropping a byte-order mark. */
export async function* decodeChunks(bytes: ByteChunks, maxBytes: number) {
  const decoder = new TextDecoder()
  let byteCount = 0
  for await (const chunk of bytes) {
    byteCount += chunk.length
    if (byteCount > maxBytes) throw createTooLargeError(maxBytes)
    yield decoder.decode(chunk, { stream: true })
  }
}

/** Reads at least `length` characters ahead, and returns them with the unconsumed text. */
export const peekChunks = async (chunks: AsyncGenerator<string, void>, length: number) => {
  let head = ""
  while (head.length < length) {
    const result = await chunks.next()
    if (result.done) break
    head += result.value
  }
  async function* replayChunks() {
    yield head
    yield* chunks
  }
  return { head, chunks: replayChunks() }
}

export const joinChunks = async (chunks: TextChunks) => {
  let text = ""
  let byteCount = 0
  for await (const chunk of chunks) {
    byteCount += Buffer.byteLength(chunk)
    if (byteCount > SOURCE_LIMITS.documentBytes)
      throw createTooLargeError(SOURCE_LIMITS.documentBytes)
    text += chunk
  }
  return text
}

// A final CR may be the first half of a CRLF that the next chunk completes.
const LINE_BREAK = /\r\n|\n|\r(?!$)/

/** Unlike node:readline, this bounds a line's length and does not break at U+2028. */
export async function* splitLines(chunks: TextChunks) {
  let remainder = ""
  let number = 0
  for await (const chunk of chunks) {
    const lines = (remainder + chunk).split(LINE_BREAK)
    remainder = lines.pop() ?? ""
    if (remainder.length > SOURCE_LIMITS.documentBytes) {
      throw createTooLargeError(SOURCE_LIMITS.documentBytes)
    }
    for (const text of lines) yield { text, number: ++number }
  }
  yield { text: remainder.replace(/\r$/, ""), number: number + 1 }
}
