import { addAbortSignal, pipeline } from "node:stream"
import { text } from "node:stream/consumers"
import { setTimeout as sleep } from "node:timers/promises"
import { createGunzip } from "node:zlib"
import { millisecondsInSecond } from "date-fns/constants"
import { memoize, noop } from "es-toolkit"
import parseRobots from "robots-parser"
import type { FeedFetcher, FetchResponse } from "#platform/feeds/feedFetcher.ts"
import { MEGABYTE } from "../limits.ts"
import { createTooLargeError, SourceError } from "../sourceError.ts"
import { parseWebUrl } from "../webUrl.ts"
import { DisallowedByRobotsError, HttpStatusError } from "./fetchErrors.ts"

const USER_AGENT = "SekkaBot/1.0"
const REDIRECT_STATUSES = [301, 302, 303, 307, 308]
const MAX_REDIRECTS = 5
const DEFAULT_CRAWL_DELAY_SECONDS = 1
const MAX_CRAWL_DELAY_SECONDS = 60
const ROBOTS_REQUEST = { maxBytes: MEGABYTE, timeoutSeconds: 5 }

export interface RequestOptions {
  maxBytes: number
  /** For each redirect hop, including the reading of its body. */
  timeoutSeconds: number
  headers?: Record<string, string>
}

const toSourceError = (error: unknown, signal: AbortSignal) => {
  if (error instanceof SourceError) return error
  const message = error instanceof Error ? error.message : String(error)
  return new SourceError(signal.aborted ? "the request timed out" : message, { cause: error })
}

async function* readBody({ headers, body }: FetchResponse, maxBytes: number, signal: AbortSignal) {
  try {
    if (Number(headers["content-length"]) > maxBytes) throw createTooLargeError(maxBytes)
    // Sitemaps are often published as .xml.gz files.
    const content = headers["content-type"]?.includes("gzip")
      ? pipeline(body, createGunzip(), noop)
      : body
    let byteCount = 0
    for await (const chunk of addAbortSignal(signal, content) as AsyncIterable<Uint8Array>) {
      byteCount += chunk.length
      if (byteCount > maxBytes) throw createTooLargeError(maxBytes)
      yield chunk
    }
  } catch (error) {
    throw toSourceError(error, signal)
  } finally {
    body.destroy()
  }
}

/**
 * Creates a client for one visit, made of requests in sequence. It obeys robots.txt and its crawl
 * delay on every redirect hop, and after a 429 or 503 it makes no more requests.
 */
export const createPoliteClient = (fetcher: FeedFetcher) => {
  const lastRequestTimes = new Map<string, number>()
  let throttleError: HttpStatusError | null = null

  const request = async (
    firstUrl: URL,
    { maxBytes, timeoutSeconds, headers }: RequestOptions,
    checkUrl?: (url: URL) => Promise<void>,
  ) => {
    let url = firstUrl
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      if (throttleError) throw throttleError
      await checkUrl?.(url)
      const signal = AbortSignal.timeout(timeoutSeconds * millisecondsInSecond)
      const response = await fetcher
        .get(url, { headers: { ...headers, "user-agent": USER_AGENT }, signal })
        .catch((error: unknown) => Promise.reject(toSourceError(error, signal)))

      const { status } = response
      if (status !== 200) response.body.destroy()
      if (status === 200 || status === 304) {
        return { ...response, url, body: readBody(response, maxBytes, signal) }
      }
      if (!REDIRECT_STATUSES.includes(status)) {
        const error = new HttpStatusError(url, response)
        if (error.isThrottled) throttleError = error
        throw error
      }
      const nextUrl = parseWebUrl(response.headers.location ?? "", url.href)
      if (!nextUrl) throw new SourceError("redirected to a URL that is not http(s)")
      url = nextUrl
    }
    throw new SourceError(`more than ${MAX_REDIRECTS} redirects`)
  }

  // RFC 9309: a 4xx status allows everything, and any other failure allows nothing.
  const getRobots = memoize(async (origin: string) => {
    const url = new URL("/robots.txt", origin)
    try {
      return parseRobots(url.href, await text((await request(url, ROBOTS_REQUEST)).body))
    } catch (error) {
      const isAbsent = error instanceof HttpStatusError && error.status < 500 && !error.isThrottled
      if (isAbsent) return parseRobots(url.href, "")
      throw error
    }
  })

  const checkRobots = async (url: URL) => {
    const robots = await getRobots(url.origin)
    if (robots.isDisallowed(url.href, USER_AGENT)) throw new DisallowedByRobotsError(url)
  }

  const waitForCrawlDelay = async ({ origin }: URL) => {
    const robots = await getRobots(origin)
    const delaySeconds = robots.getCrawlDelay(USER_AGENT) ?? DEFAULT_CRAWL_DELAY_SECONDS
    const lastRequestTime = lastRequestTimes.get(origin) ?? -Infinity
    const waitMilliseconds =
      lastRequestTime + delaySeconds * millisecondsInSecond - performance.now()
    if (waitMilliseconds > MAX_CRAWL_DELAY_SECONDS * millisecondsInSecond) {
      throw new SourceError(`the crawl delay of ${delaySeconds} s leaves it for a later run`)
    }
    if (waitMilliseconds > 0) await sleep(waitMilliseconds)
    lastRequestTimes.set(origin, performance.now())
  }

  return {
    /** Resolves for status 200 or 304, and otherwise throws a SourceError. */
    async get(url: URL, options: RequestOptions) {
      if (throttleError) throw throttleError
      await checkRobots(url)
      await waitForCrawlDelay(url)
      return request(url, options, checkRobots)
    },
    getThrottleError: () => throttleError,
  }
}

export type PoliteClient = ReturnType<typeof createPoliteClient>
