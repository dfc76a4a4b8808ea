import type { Readable } from "node:stream"

export interface FetchOptions {
  headers: Record<string, string>
  signal: AbortSignal
}

export interface FetchResponse {
  status: number
  /** By lower-case name. */
  headers: Record<string, string | undefined>
  body: Readable
}

/** Makes one GET request to another site. It does not follow redirects. */
export interface FeedFetcher {
  get(url: URL, options: FetchOptions): Promise<FetchResponse>
}
