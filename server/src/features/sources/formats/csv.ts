import { groupBy, isEqual, mapValues, maxBy, zip } from "es-toolkit"
import { isPostingLike, resolveFieldName } from "../postings/fieldNames.ts"
import { SourceError } from "../sourceError.ts"
import { type CsvRow, parseCells, readCsvRows } from "./csvRows.ts"
import type { SourceRecord, TextChunks } from "./sourceRecord.ts"
import { splitLines } from "./textChunks.ts"

const DELIMITERS = [",", ";", "\t", "|", "؛", "،"]
const MAX_LINES_ABOVE_HEADER = 30

/** The header is the line, under any delimiter, that names the most known columns. */
const findHeader = (head: string) => {
  const candidates = head
    .split(/\r\n|[\r\n]/, MAX_LINES_ABOVE_HEADER + 1)
    .flatMap((line, index) =>
      DELIMITERS.map((delimiter) => ({
        delimiter,
        lineNumber: index + 1,
        names: parseCells(line, delimiter) ?? parseCells(`${line}"`, delimiter) ?? [],
      })),
    )
    .filter(({ names }) => isPostingLike(names))
  const header = maxBy(candidates, ({ names }) => names.filter(resolveFieldName).length)
  const isUtf16 = head.slice(0, 8).includes("\0")
  if (header && !isUtf16) return header

  throw new SourceError(
    isUtf16 || head.includes("\uFFFD")
      ? 'not UTF-8 text; in a spreadsheet program, save the file as "CSV UTF-8"'
      : "not XML, JSON or HTML, and no CSV header row names a title column (such as title or المسمى الوظيفي) and one more known column",
  )
}

async function* skipLinesAbove(lineNumber: number, chunks: TextChunks) {
  for await (const line of splitLines(chunks)) if (line.number >= lineNumber) yield line
}

const toRecord = ({ lineNumber, cells }: CsvRow, names: string[]): SourceRecord => {
  const position = `line ${lineNumber}`
  if (!cells) return { kind: "malformed", position, reason: "a quoted cell is not closed" }
  if (cells.slice(names.length).some((cell) => cell.trim() !== "")) {
    return { kind: "malformed", position, reason: "more cells than the header has columns" }
  }
  // Two columns can have the same name.
  const fields = mapValues(
    groupBy(
      zip(names, cells).filter(([name]) => name && resolveFieldName(name)),
      ([name]) => name,
    ),
    (columns) => columns.map(([, cell]) => cell),
  )
  return { kind: "posting", position, fields }
}

export async function* readCsvRecords(chunks: TextChunks, head: string) {
  const { delimiter, lineNumber } = findHeader(head)
  let names: string[] | null = null
  for await (const row of readCsvRows(skipLinesAbove(lineNumber, chunks), delimiter)) {
    names ??= row.cells ?? []
    const isBlank = row.cells?.every((cell) => cell.trim() === "")
    if (!isBlank && !isEqual(row.cells, names)) yield toRecord(row, names)
  }
}
