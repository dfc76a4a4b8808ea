import type { FetchResponse } from "#platform/feeds/feedFetcher.ts"
import { SourceError } from "../sourceError.ts"

export class HttpStatusError extends SourceError {
  readonly status: number
  /** The Retry-After header: a number of seconds or a date. */
  readonly retryAfter: string | undefined

  constructor(url: URL, { status, headers }: FetchResponse) {
    super(`HTTP ${status} from ${url.host}${url.pathname}`)
    this.status = status
    this.retryAfter = headers["retry-after"]
  }

  get isGone() {
    return this.status === 404 || this.status === 410
  }

  get isThrottled() {
    return this.status === 429 || this.status === 503
  }
}

export class DisallowedByRobotsError extends SourceError {
  constructor(url: URL) {
    super(`robots.txt of ${url.host} disallows ${url.pathname}`)
  }
}
