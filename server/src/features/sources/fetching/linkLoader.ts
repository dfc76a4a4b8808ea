import { subDays } from "date-fns"
import { millisecondsInMinute } from "date-fns/constants"
import { eq, lt } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { computeHash } from "#platform/hashing.ts"
import type { Page } from "../formats/html.ts"
import { SourceError } from "../sourceError.ts"
import { fetchedPages } from "../tables.ts"
import { HttpStatusError } from "./fetchErrors.ts"
import { fetchFeed } from "./fetchFeed.ts"
import { fetchPage } from "./fetchPage.ts"
import type { PoliteClient } from "./politeClient.ts"

const FETCH_BUDGET_MINUTES = 10
const PAGE_MAX_AGE_DAYS = 7
const EMPTY_PAGE: Page = { postings: [], heading: "", mainText: "" }

/** Loads what a feed links to during one run. Pages are cached, so a run fetches only new ones. */
export const createLinkLoader = ({ db, clock }: DataContext, client: PoliteClient) => {
  const deadline = performance.now() + FETCH_BUDGET_MINUTES * millisecondsInMinute
  let sitemapCount = 0

  const checkBudget = () => {
    if (performance.now() < deadline) return
    throw new SourceError(`left for a later run after ${FETCH_BUDGET_MINUTES} minutes of fetching`)
  }

  const refreshPage = async (url: URL, version: string) => {
    checkBudget()
    const page = await fetchPage(client, url).catch((error: unknown) => {
      if (error instanceof HttpStatusError && error.isGone) return EMPTY_PAGE
      throw error
    })
    const row = { urlHash: computeHash(url.href), version, page, fetchedAt: clock.now() }
    await db
      .insert(fetchedPages)
      .values(row)
      .onConflictDoUpdate({ target: fetchedPages.urlHash, set: row })
    return page
  }

  return {
    /** `version` is anything in the feed that changes when the page does. */
    async loadPage(url: URL, version: string) {
      const [cached] = await db
        .select()
        .from(fetchedPages)
        .where(eq(fetchedPages.urlHash, computeHash(url.href)))
      const isFresh =
        cached?.version === version && cached.fetchedAt > subDays(clock.now(), PAGE_MAX_AGE_DAYS)
      return isFresh ? cached.page : refreshPage(url, version)
    },

    async *loadSitemap(url: URL) {
      checkBudget()
      sitemapCount++
      yield* (await fetchFeed(client, url)).records
    },

    hasLoadedSitemaps: () => sitemapCount > 0,
  }
}

export type LinkLoader = ReturnType<typeof createLinkLoader>

export const deleteStalePages = async ({ db, clock }: DataContext) => {
  await db
    .delete(fetchedPages)
    .where(lt(fetchedPages.fetchedAt, subDays(clock.now(), PAGE_MAX_AGE_DAYS)))
}
