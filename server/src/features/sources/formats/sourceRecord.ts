/** A record's values under the names that its source gave them. */
export type SourceFields = Record<string, unknown>

/** What every format is read into. `position` tells the operator where: "line 7" or "record 3". */
export type SourceRecord = { position: string } & (
  | {
      kind: "posting"
      fields: SourceFields
      /** Set for an item of RSS, Atom or JSON Feed, which may hold only an excerpt. */
      feed?: { title: string }
      /** Whether the document writes 25 December as 12/25, so that 12/05 is in December too. */
      isMonthFirst?: boolean
    }
  | { kind: "page" | "sitemap"; url: string; modifiedAt: string }
  | { kind: "malformed"; reason: string }
)

export type TextChunks = AsyncIterable<string>
