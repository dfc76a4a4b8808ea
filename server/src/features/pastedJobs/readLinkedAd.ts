import { LIMITS } from "@sekka/contract"
import { readWorkplace } from "#features/jobs/workplace/readWorkplace.ts"
import { fetchPage } from "#features/sources/fetching/fetchPage.ts"
import { createPoliteClient } from "#features/sources/fetching/politeClient.ts"
import type { Page } from "#features/sources/formats/html.ts"
import { listPagePostings } from "#features/sources/postings/excerpts.ts"
import { findDefect, toJobFields } from "#features/sources/postings/posting.ts"
import { SourceError } from "#features/sources/sourceError.ts"
import type { FeedFetcher } from "#platform/feeds/feedFetcher.ts"
import { type AdJob, readAd } from "./reading/readAd.ts"
import { isPastedJob } from "./reading/recognizeAd.ts"

const readPage = (page: Page, url: URL): AdJob[] => {
  const postings = listPagePostings(page, url).filter((posting) => !findDefect(posting))
  // A page that lists several jobs does not say which one the person means.
  const posting =
    postings.length === 1 ? postings[0] : postings.find((other) => other.url === url.href)
  if (posting) return [toJobFields(posting, readWorkplace(posting))]

  const { heading, mainText } = page
  const text = (mainText.startsWith(heading) ? mainText : `${heading}\n${mainText}`).slice(
    0,
    LIMITS.pastedTextLength,
  )
  return isPastedJob(text) ? readAd(text).map((job) => ({ ...job, originalUrl: url.href })) : []
}

/** Returns no jobs if the page cannot be fetched or is not an ad, as with a sign-in wall. */
export const readLinkedAd = async (feedFetcher: FeedFetcher, url: URL) => {
  try {
    return readPage(await fetchPage(createPoliteClient(feedFetcher), url), url)
  } catch (error) {
    if (error instanceof SourceError) return []
    throw error
  }
}
