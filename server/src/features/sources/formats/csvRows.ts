import { parse } from "csv-parse/sync"
import { attempt } from "es-toolkit"

interface Line {
  text: string
  number: number
}

export interface CsvRow {
  lineNumber: number
  /** Null if a quoted cell is never closed. */
  cells: string[] | null
}

const MAX_LINES_IN_ROW = 2000
const QUOTED_TEXT = ' *"[^"]*(?:""[^"]*)*'

export const parseCells = (text: string, delimiter: string) => {
  const [, rows] = attempt(() =>
    parse(text, { delimiter, relax_quotes: true, ltrim: delimiter !== "\t" }),
  )
  return rows && (rows[0] ?? [])
}

/**
 * Groups lines into rows before parsing them. A streaming parser lets one unclosed quote swallow
 * the rows after it; here only its own line is lost and the next lines are read again.
 */
export async function* readCsvRows(lines: AsyncIterable<Line>, delimiter: string) {
  const cell = `(?:${QUOTED_TEXT}" *|(?! *")[^${delimiter}]*)`
  const completeRow = new RegExp(`^(?:${cell}[${delimiter}])*${cell}$`)
  const openRow = new RegExp(`^(?:${cell}[${delimiter}])*${QUOTED_TEXT}$`)
  let pendingLines: Line[] = []

  function* dropFirstLine(): Generator<CsvRow, void> {
    const [first, ...rest] = pendingLines
    pendingLines = []
    if (first) yield { lineNumber: first.number, cells: null }
    for (const line of rest) yield* addLine(line)
  }

  function* addLine(line: Line): Generator<CsvRow, void> {
    const first = pendingLines[0] ?? line
    const text = first === line ? line.text : `" ${line.text}`
    pendingLines.push(line)
    if (openRow.test(text) && pendingLines.length < MAX_LINES_IN_ROW) return
    if (first !== line && !completeRow.test(text)) return yield* dropFirstLine()

    const rowText = pendingLines.map((pendingLine) => pendingLine.text).join("\n")
    pendingLines = []
    yield { lineNumber: first.number, cells: parseCells(rowText.replace(/" +$/, '"'), delimiter) }
  }

  for await (const line of lines) yield* addLine(line)
  while (pendingLines.length > 0) yield* dropFirstLine()
}
