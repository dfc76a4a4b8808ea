import { Readable } from "node:stream"

const ROBOTS_TXT = "User-agent: *\nCrawl-delay: 0"

/** A FeedFetcher whose responses a test sets. A URL without one is 404. */
export const createScriptedSites = () => {
  const responses = new Map()
  const requests = []

  return {
    /** `response` is a body, or `{status, headers, body}`, or an Error to fail with. */
    setResponse: (url, response) =>
      void responses.set(url, typeof response === "string" ? { body: response } : response),
    listRequests: (url) => requests.filter((request) => request.url === url),

    async get({ href: url, pathname }, options) {
      requests.push({ url, headers: options.headers })
      const response =
        responses.get(url) ?? (pathname === "/robots.txt" ? { body: ROBOTS_TXT } : { status: 404 })
      if (response instanceof Error) throw response
      const { status = 200, headers = {}, body = "" } = response
      return { status, headers, body: Readable.from(Buffer.from(body)) }
    },
  }
}

export const renderPostingPage = (fields) =>
  `<html><script type="application/ld+json">${JSON.stringify({ "@type": "JobPosting", ...fields })}</script></html>`
