import templates from "../../samples/freshPostings.json"
import type { SamplePosting } from "./samplePostings.ts"

export const FRESH_HOST = "fresh.example"

/** The feed's URL holds how many batches are published, so the site needs no state of its own. */
export const toFreshFeedUrl = (batchCount: number) =>
  `https://${FRESH_HOST}/feed.xml?batches=${batchCount}`

export const getBatchCount = (feedUrl: URL) => Number(feedUrl.searchParams.get("batches"))

/** Each batch has other employers and other pay, so that it is not taken for a repeat. */
export const listFreshPostings = (batchIndex: number): SamplePosting[] =>
  templates.map(({ slug, companies, pay, period, ...posting }) => ({
    ...posting,
    company: companies[batchIndex % companies.length],
    salary: `${pay + 250 * batchIndex} EGP per ${period}`,
    url: `https://${FRESH_HOST}/jobs/${slug}?batch=${batchIndex}`,
  }))
