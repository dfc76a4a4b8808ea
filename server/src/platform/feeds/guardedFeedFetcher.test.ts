import { once } from "node:events"
import { createServer } from "node:http"
import { text } from "node:stream/consumers"
import { gzipSync } from "node:zlib"
import { expect, onTestFinished, test, vi } from "vitest"
import { createPoliteClient } from "#features/sources/fetching/politeClient.ts"
import { createGuardedFeedFetcher } from "./guardedFeedFetcher.ts"

const REQUEST = { maxBytes: 1024 * 1024, timeoutSeconds: 5 }

const startSite = async (host, handleRequest = (_request, response) => response.end("content")) => {
  const onRequest = vi.fn((request, response) =>
    request.url === "/robots.txt"
      ? response.writeHead(404).end()
      : handleRequest(request, response),
  )
  const server = createServer(onRequest)
  await once(server.listen(0, host), "listening")
  onTestFinished(() => void server.close().closeAllConnections())
  const { port } = server.address()
  return { port, url: `http://${host}:${port}/jobs`, onRequest }
}

const fetchText = async (url, allowedAddresses = [], options = REQUEST) => {
  const client = createPoliteClient(createGuardedFeedFetcher(allowedAddresses))
  return text((await client.get(new URL(url), options)).body)
}

test("fetches from an allowed address", async () => {
  const site = await startSite("127.0.0.1")
  expect(await fetchText(site.url, ["127.0.0.1"])).toBe("content")
})

test.each(["127.0.0.1", "localhost"])("refuses a private address given as %s", async (host) => {
  const site = await startSite("127.0.0.1")
  await expect(fetchText(`http://${host}:${site.port}/jobs`)).rejects.toThrow("private IP address")
  expect(site.onRequest).not.toHaveBeenCalled()
})

// Only Linux has a second loopback address without set-up.
test.runIf(process.platform === "linux")("refuses a redirect to a private address", async () => {
  const target = await startSite("127.0.0.2")
  const site = await startSite("127.0.0.1", (_request, response) =>
    response.writeHead(302, { location: target.url }).end(),
  )
  await expect(fetchText(site.url, ["127.0.0.1"])).rejects.toThrow("private IP address")
  expect(target.onRequest).not.toHaveBeenCalled()
})

test("stops a redirect loop", async () => {
  const site = await startSite("127.0.0.1", (_request, response) =>
    response.writeHead(302, { location: "/jobs" }).end(),
  )
  await expect(fetchText(site.url, ["127.0.0.1"])).rejects.toThrow("more than 5 redirects")
})

test("applies the size limit after decompression", async () => {
  const site = await startSite("127.0.0.1", (_request, response) =>
    response
      .writeHead(200, { "content-encoding": "gzip" })
      .end(gzipSync(Buffer.alloc(2 * REQUEST.maxBytes))),
  )
  await expect(fetchText(site.url, ["127.0.0.1"])).rejects.toThrow("limit of 1 MB")
})

test("times out on a body that stalls", async () => {
  const site = await startSite("127.0.0.1", (_request, response) => response.write("<rss>"))
  await expect(
    fetchText(site.url, ["127.0.0.1"], { ...REQUEST, timeoutSeconds: 0.2 }),
  ).rejects.toThrow("timed out")
})
