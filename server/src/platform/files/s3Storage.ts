import { AwsClient } from "aws4fetch"
import type { FileStorage } from "./fileStorage.ts"

const REQUEST_TIMEOUT_MS = 20_000
const RETRY_COUNT = 2

export interface S3Settings {
  /** The bucket's URL, in either path style or virtual-hosted style. */
  bucketUrl: string
  region: string
  accessKeyId: string
  secretAccessKey: string
}

export const createS3Storage = ({ bucketUrl, ...credentials }: S3Settings): FileStorage => {
  const client = new AwsClient({ ...credentials, service: "s3", retries: RETRY_COUNT })

  /** Returns the response body, or null when the object that a GET or DELETE names is missing. */
  const sendRequest = async (method: string, key: string, options: RequestInit = {}) => {
    const response = await client.fetch(
      `${bucketUrl.replace(/\/$/, "")}/${encodeURIComponent(key)}`,
      { ...options, method, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) },
    )
    const body = Buffer.from(await response.arrayBuffer())
    if (response.ok) return body
    if (response.status === 404 && method !== "PUT") return null
    throw new Error(`S3 ${method} failed with status ${response.status}`)
  }

  return {
    async write(key, bytes, contentType) {
      const headers = { "Content-Type": contentType }
      await sendRequest("PUT", key, { body: new Uint8Array(bytes), headers })
    },
    read: (key) => sendRequest("GET", key),
    async delete(key) {
      await sendRequest("DELETE", key)
    },
  }
}
