import { load } from "cheerio"
import { toPlainText, toSingleLine } from "../postings/plainText.ts"
import { SourceError } from "../sourceError.ts"
import { findPagePostings } from "./schemaOrg.ts"
import type { SourceRecord, TextChunks } from "./sourceRecord.ts"
import { joinChunks } from "./textChunks.ts"

const CONTENT_SELECTORS = [
  '[class*="job" i][class*="description" i], [id*="job" i][id*="description" i]',
  ".entry-content",
  "article",
  'main, [role="main"]',
]

/** Reads a page's schema.org postings, and its main text for a page that declares none. */
export const parsePage = (html: string) => {
  const $ = load(html)
  const canonicalUrl =
    $('link[rel="canonical"]').attr("href") ?? $('meta[property="og:url"]').attr("content")
  const postings = findPagePostings($)

  $("nav, aside, footer, form, body > header").remove()
  const content = CONTENT_SELECTORS.map((selector) => $(selector).html()).find(Boolean)

  return {
    // A lone posting's own `url` is often the employer's home page.
    postings: postings.length === 1 ? [{ ...postings[0], canonicalUrl }] : postings,
    heading: toSingleLine($("h1").first().text()),
    mainText: toPlainText(content ?? ""),
  }
}

export type Page = ReturnType<typeof parsePage>

export async function* readHtmlRecords(chunks: TextChunks): AsyncGenerator<SourceRecord> {
  const { postings } = parsePage(await joinChunks(chunks))
  if (postings.length === 0) throw new SourceError("the page has no schema.org JobPosting")
  for (const [index, fields] of postings.entries()) {
    yield { kind: "posting", position: `record ${index + 1}`, fields }
  }
}
