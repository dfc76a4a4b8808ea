import { computeHash } from "#platform/hashing.ts"
import { DisallowedByRobotsError } from "./fetching/fetchErrors.ts"
import type { LinkLoader } from "./fetching/linkLoader.ts"
import type { SourceRecord } from "./formats/sourceRecord.ts"
import { completeFromPage, isShort, isTruncated, listPagePostings } from "./postings/excerpts.ts"
import { findDefect, type Posting } from "./postings/posting.ts"
import { toPosting } from "./postings/toPosting.ts"
import { SourceError } from "./sourceError.ts"
import { parseWebUrl } from "./webUrl.ts"

export interface ReadPosting {
  position: string
  posting: Posting
  isFeedItem: boolean
}

export interface SkippedRecord {
  position: string
  posting?: Posting
  reason: string
  /** The record may be a live job that could not be read, so its absence proves nothing. */
  isUnreadable?: boolean
}

export type ReadResult = ReadPosting | SkippedRecord

interface ReadOptions {
  baseUrl?: string
  /** Without it nothing is fetched, as in a dry run. */
  links?: LinkLoader
}

const toResult = (position: string, posting: Posting, isFeedItem = false): ReadResult => {
  const reason = findDefect(posting)
  return reason ? { position, posting, reason } : { position, posting, isFeedItem }
}

const toFetchFailure = (position: string, subject: string, error: unknown): SkippedRecord => {
  if (!(error instanceof SourceError)) throw error
  const isUnreadable = !(error instanceof DisallowedByRobotsError)
  return { position, reason: `${subject}: ${error.message}`, isUnreadable }
}

const requireLinks = ({ links }: ReadOptions) => {
  if (!links) throw new SourceError("a dry run fetches nothing")
  return links
}

const requireUrl = (text: string | null, baseUrl?: string) => {
  const url = parseWebUrl(text ?? "", baseUrl)
  if (!url) throw new SourceError("no http(s) link")
  return url
}

const readFeedItem = async (position: string, item: Posting, options: ReadOptions) => {
  const isIncomplete = isTruncated(item.description)
  if (item.title === "" || !(isIncomplete || isShort(item.description))) {
    return toResult(position, item, true)
  }
  // A real run would complete this excerpt, so a dry run does not report it as skipped.
  if (!options.links && item.url && item.description) return toResult(position, item, true)
  try {
    const url = requireUrl(item.url)
    const page = await requireLinks(options).loadPage(
      url,
      computeHash(item.title + item.description),
    )
    return toResult(position, completeFromPage(item, page, url), true)
  } catch (error) {
    const failure = toFetchFailure(position, "no full description", error)
    return isIncomplete ? { ...failure, posting: item } : toResult(position, item, true)
  }
}

async function* readLink(
  record: Extract<SourceRecord, { url: string }>,
  options: ReadOptions,
): AsyncGenerator<ReadResult> {
  try {
    const url = requireUrl(record.url, options.baseUrl)
    if (record.kind === "page") {
      const postings = listPagePostings(
        await requireLinks(options).loadPage(url, record.modifiedAt),
        url,
      )
      if (postings.length === 0) yield { position: url.href, reason: "no schema.org JobPosting" }
      yield* postings.map((posting) => toResult(url.href, posting))
      return
    }
    for await (const entry of requireLinks(options).loadSitemap(url)) {
      // The sitemap protocol forbids an index inside an index, which also rules out cycles.
      if (entry.kind === "page") yield* readLink(entry, options)
    }
  } catch (error) {
    yield toFetchFailure(record.url || record.position, "not fetched", error)
  }
}

/** Turns records of any format into postings with full descriptions, or says why it cannot. */
export async function* readPostings(
  records: AsyncIterable<SourceRecord>,
  options: ReadOptions = {},
): AsyncGenerator<ReadResult> {
  for await (const record of records) {
    const { position } = record
    if (record.kind === "malformed") {
      yield { position, reason: record.reason, isUnreadable: true }
    } else if (record.kind === "posting") {
      const posting = toPosting(record.fields, { ...record, baseUrl: options.baseUrl })
      yield record.feed
        ? await readFeedItem(position, posting, options)
        : toResult(position, posting)
    } else {
      yield* readLink(record, options)
    }
  }
}
