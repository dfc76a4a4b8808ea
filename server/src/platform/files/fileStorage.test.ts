import { once } from "node:events"
import { mkdtemp, rm } from "node:fs/promises"
import { createServer } from "node:http"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { buffer } from "node:stream/consumers"
import { afterAll, describe, expect, test } from "vitest"
import { createFileStorageFromEnvironment } from "./fileStorageFromEnvironment.ts"

const BYTES = Buffer.from([0, 255, 128, 10])
const AUTHORIZATION = /^AWS4-HMAC-SHA256 Credential=test-key\/\d{8}\/us-east-1\/s3\/aws4_request, /

/** Answers PutObject, GetObject and DeleteObject with S3's statuses. It verifies no signature. */
const objectsByPath = new Map()
const s3Server = createServer(async (request, response) => {
  const { method, url, headers } = request
  const body = await buffer(request)
  if (!AUTHORIZATION.test(headers.authorization)) return response.writeHead(403).end()
  if (!url.startsWith("/bucket/")) return response.writeHead(404).end()
  if (method === "PUT") objectsByPath.set(url, body)
  if (method === "DELETE") objectsByPath.delete(url)
  if (method !== "GET") return response.writeHead(method === "PUT" ? 200 : 204).end()
  response.writeHead(objectsByPath.has(url) ? 200 : 404).end(objectsByPath.get(url))
}).listen(0, "127.0.0.1")
await once(s3Server, "listening")

const s3Origin = `http://127.0.0.1:${s3Server.address().port}`
const s3Environment = {
  S3_BUCKET_URL: `${s3Origin}/bucket/`,
  S3_ACCESS_KEY_ID: "test-key",
  S3_SECRET_ACCESS_KEY: "test-secret",
}
const directory = await mkdtemp(join(tmpdir(), "sekka-storage-"))

afterAll(async () => {
  s3Server.close()
  await rm(directory, { recursive: true })
})

describe.each([
  ["directory", { FILES_DIRECTORY: directory }],
  ["S3", s3Environment],
])("%s storage", (_kind, environment) => {
  const storage = createFileStorageFromEnvironment(environment)

  test("reads back the bytes it wrote", async () => {
    await storage.write("kept.webp", BYTES, "image/webp")
    expect(await storage.read("kept.webp")).toEqual(BYTES)
  })

  test("reads a deleted file as null", async () => {
    await storage.write("deleted.webp", BYTES, "image/webp")
    await storage.delete("deleted.webp")
    expect(await storage.read("deleted.webp")).toBeNull()
  })

  test("deletes a missing file without an error", async () => {
    await expect(storage.delete("missing.webp")).resolves.toBeUndefined()
  })
})

test("refused credentials are an error, not a missing file", async () => {
  const storage = createFileStorageFromEnvironment({ ...s3Environment, S3_ACCESS_KEY_ID: "other" })
  await expect(storage.read("kept.webp")).rejects.toThrow("status 403")
})

test("writing to a missing bucket is an error", async () => {
  const storage = createFileStorageFromEnvironment({
    ...s3Environment,
    S3_BUCKET_URL: `${s3Origin}/other`,
  })
  await expect(storage.write("lost.webp", BYTES, "image/webp")).rejects.toThrow("status 404")
})

test("names the S3 settings that are missing", () => {
  expect(() => createFileStorageFromEnvironment({ S3_BUCKET_URL: s3Origin })).toThrow(
    /S3_ACCESS_KEY_ID: is required/,
  )
})
