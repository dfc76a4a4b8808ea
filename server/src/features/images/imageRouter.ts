import { Router } from "express"
import type { ServerContext } from "#platform/context.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { IMAGE_CONTENT_TYPE, IMAGES_PATH, isFileKey } from "./imageFiles.ts"

const RESPONSE_HEADERS = {
  "Content-Type": IMAGE_CONTENT_TYPE,
  // A key is never reused for other content.
  "Cache-Control": "public, max-age=31536000, immutable",
  "Cross-Origin-Resource-Policy": "cross-origin",
}

export const createImageRouter = ({ files }: ServerContext) =>
  Router().get(`${IMAGES_PATH}/:key`, async ({ params: { key } }, response) => {
    const bytes = requireFound(isFileKey(key) ? await files.read(key) : null)
    response.set(RESPONSE_HEADERS).send(bytes)
  })
