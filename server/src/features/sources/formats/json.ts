import { attempt, isPlainObject } from "es-toolkit"
import { isPostingLike } from "../postings/fieldNames.ts"
import { SourceError } from "../sourceError.ts"
import { findJobPostings } from "./schemaOrg.ts"
import type { SourceFields, SourceRecord, TextChunks } from "./sourceRecord.ts"
import { joinChunks, splitLines } from "./textChunks.ts"

const MAX_WRAPPER_DEPTH = 4

const isPosting = (value: unknown) => isPlainObject(value) && isPostingLike(Object.keys(value))

/** Finds the list of postings inside wrappers such as `{"data": {"jobs": [...]}}`. */
const findPostingList = (value: unknown, depth = 0): unknown[] | undefined => {
  if (Array.isArray(value)) return value.some(isPosting) ? value : undefined
  if (!isPlainObject(value) || depth === MAX_WRAPPER_DEPTH) return undefined
  return Object.values(value)
    .map((child) => findPostingList(child, depth + 1))
    .find(Boolean)
}

const listItems = (document: unknown): unknown[] => {
  const jobPostings = findJobPostings(document)
  if (jobPostings.length > 0) return jobPostings
  if (!isPlainObject(document)) return [document].flat()
  const namedList: unknown = document.jobs ?? document.items ?? document.results ?? document.data
  if (Array.isArray(namedList)) return namedList
  return isPosting(document) ? [document] : (findPostingList(document) ?? [document])
}

const toRecord = (item: unknown, position: string): SourceRecord =>
  isPlainObject(item)
    ? { kind: "posting", position, fields: item }
    : { kind: "malformed", position, reason: "not a JSON object" }

const toFeedRecord = (item: SourceFields, position: string, title: unknown): SourceRecord => ({
  kind: "posting",
  position,
  // Applicant tracking systems put a whole JobPosting in an extension of the item.
  fields: { ...findJobPostings(item)[0], ...item },
  feed: { title: typeof title === "string" ? title : "" },
})

const toRecords = (document: unknown, getPosition: (index: number) => string) => {
  const isJsonFeed = isPlainObject(document) && /jsonfeed/.test(JSON.stringify(document.version))
  if (isJsonFeed && Array.isArray(document.items)) {
    return document.items
      .filter(isPlainObject)
      .map((item, index) => toFeedRecord(item, getPosition(index), document.title))
  }
  return listItems(document).map((item, index) => toRecord(item, getPosition(index)))
}

const parseJson = (text: string) => attempt<unknown, SyntaxError>(() => JSON.parse(text))

export async function* readJsonRecords(chunks: TextChunks): AsyncGenerator<SourceRecord> {
  const [error, document] = parseJson(await joinChunks(chunks))
  if (error) throw new SourceError(`invalid JSON: ${error.message}`)
  yield* toRecords(document, (index) => `record ${index + 1}`)
}

export async function* readJsonLinesRecords(chunks: TextChunks): AsyncGenerator<SourceRecord> {
  for await (const { text, number } of splitLines(chunks)) {
    if (text.trim() === "") continue
    const position = `line ${number}`
    const [error, document] = parseJson(text.trim())
    if (error) yield { kind: "malformed", position, reason: "invalid JSON" }
    else yield* toRecords(document, () => position)
  }
}
