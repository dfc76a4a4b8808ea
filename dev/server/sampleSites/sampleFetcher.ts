import { Readable } from "node:stream"
import type { FeedFetcher } from "@sekka/server/platform/feeds/feedFetcher.ts"
import { escape, range } from "es-toolkit"
import { FRESH_HOST, getBatchCount, listFreshPostings } from "./freshPostings.ts"
import { findSamplePage } from "./samplePages.ts"
import type { SamplePosting } from "./samplePostings.ts"

const ROBOTS_TXT = "User-agent: *\nCrawl-delay: 0\n"
const EXCERPT_LENGTH = 80

/** Like most real feeds it gives only an excerpt, so the importer has to fetch each page. */
const renderFeed = (postings: SamplePosting[]) => {
  const items = postings.map(
    ({ title, url, description }) => `<item>
      <title>${escape(title)}</title>
      <link>${escape(url)}</link>
      <description>${escape(description.slice(0, EXCERPT_LENGTH))}…</description>
    </item>`,
  )
  return `<rss version="2.0"><channel><title>New sample jobs</title>${items.join("")}</channel></rss>`
}

const findContent = async (url: URL) => {
  if (url.pathname === "/robots.txt") return ROBOTS_TXT
  if (url.host === FRESH_HOST && url.pathname === "/feed.xml") {
    return renderFeed(range(getBatchCount(url)).flatMap(listFreshPostings))
  }
  return findSamplePage(url)
}

/** Serves the sample sites, and 404 for every other address. No request leaves the process. */
export const createSampleFetcher = (): FeedFetcher => ({
  async get(url) {
    const content = await findContent(url)
    return {
      status: content ? 200 : 404,
      headers: {},
      body: Readable.from(Buffer.from(content ?? "")),
    }
  },
})
