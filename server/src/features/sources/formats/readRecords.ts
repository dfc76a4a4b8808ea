import { SOURCE_LIMITS } from "../limits.ts"
import { readCsvRecords } from "./csv.ts"
import { readHtmlRecords } from "./html.ts"
import { readJsonLinesRecords, readJsonRecords } from "./json.ts"
import type { SourceRecord, TextChunks } from "./sourceRecord.ts"
import { type ByteChunks, decodeChunks, peekChunks } from "./textChunks.ts"
import { readXmlRecords } from "./xml.ts"

type RecordReader = (chunks: TextChunks, head: string) => AsyncIterable<SourceRecord>

const HEAD_LENGTH = 256 * 1024
const JSON_LINES = /^\{[^\r\n]+[\r\n]\s*\{|^\{[^\r\n]*\}[ \t]*[\r\n]/
const JSON_DOCUMENT = /^(?:\{|\[\s*[{[\]])/
const MONTH_FIRST_DATE = /(?<![\d/.-])(?:0?[1-9]|1[0-2])([/-])(?:1[3-9]|2\d|3[01])\1(?:20)?\d\d\b/
const DAY_FIRST_DATE = /(?<![\d/.-])(?:1[3-9]|2\d|3[01])([/-])(?:0?[1-9]|1[0-2])\1(?:20)?\d\d\b/
const COMMENT = /<!--[^]*?(?:-->|$)/g
const ELEMENT_NAME = /(?<=<|<!doctype )[a-z][\w:-]*/i
const HTML_ELEMENT_NAME = /^(?:html|head|body|meta|title|link|script|div|main|article|section)$/i

const isHtml = (head: string) =>
  HTML_ELEMENT_NAME.test(ELEMENT_NAME.exec(head.replace(COMMENT, ""))?.[0] ?? "")

// File extensions and Content-Type headers are often wrong, so the content decides.
const selectReader = (head: string): RecordReader => {
  if (head.startsWith("<")) return isHtml(head) ? readHtmlRecords : readXmlRecords
  if (JSON_LINES.test(head)) return readJsonLinesRecords
  return JSON_DOCUMENT.test(head) ? readJsonRecords : readCsvRecords
}

/** Reads any supported format. Throws a SourceError if the document as a whole is unreadable. */
export async function* readRecords(bytes: ByteChunks): AsyncGenerator<SourceRecord> {
  const decodedChunks = decodeChunks(bytes, SOURCE_LIMITS.streamBytes)
  try {
    const { head, chunks } = await peekChunks(decodedChunks, HEAD_LENGTH)
    if (head.trim() === "") return
    const isMonthFirst = MONTH_FIRST_DATE.test(head) && !DAY_FIRST_DATE.test(head)
    for await (const record of selectReader(head.trimStart())(chunks, head)) {
      yield record.kind === "posting" ? { ...record, isMonthFirst } : record
    }
  } finally {
    await decodedChunks.return()
  }
}
