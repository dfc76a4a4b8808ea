import type { Readable } from "node:stream"
import axios from "axios"
import { mapValues } from "es-toolkit"
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent"
import type { FeedFetcher } from "./feedFetcher.ts"

/**
 * Fetches from public addresses only. The agents check the address that a socket connects to, so a
 * host name cannot resolve to a private one after the check. `allowedAddresses` are exempt.
 */
export const createGuardedFeedFetcher = (allowedAddresses: string[] = []): FeedFetcher => {
  const agentOptions = { allowIPAddressList: allowedAddresses }
  const client = axios.create({
    adapter: "http",
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // A proxy would make the connection itself, out of the agents' sight.
    proxy: false,
    maxRedirects: 0,
    responseType: "stream",
    validateStatus: null,
  })

  return {
    async get(url, options) {
      const { status, headers, data } = await client.get<Readable>(url.href, options)
      return { status, headers: mapValues({ ...headers }, String), body: data }
    },
  }
}
