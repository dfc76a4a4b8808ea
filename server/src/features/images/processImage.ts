import { LIMITS } from "@sekka/contract"
import { encode as encodeBlurhash } from "blurhash"
import sharp, { type Sharp } from "sharp"
import { ApiError, InvalidInputError } from "#platform/http/apiErrors.ts"
import { messages } from "./messages.ts"

const ACCEPTED_FORMATS = new Set(["jpeg", "png", "webp"])
const LARGE = { edge: 1440, quality: 80 }
const THUMBNAIL = { edge: 400, quality: 68 }
const WEBP_EFFORT = 2
const BLURHASH = { edge: 16, columnCount: 4, rowCount: 3 }

const shrinkToFit = (image: Sharp, edge: number) =>
  image.resize(edge, edge, { fit: "inside", withoutEnlargement: true })

/** Reads only the header, so that a refusal costs no decoding. */
const assertAcceptable = async (bytes: Buffer) => {
  const readHeader = async () => sharp(bytes, { limitInputPixels: false }).metadata()
  const header = await readHeader().catch(() => null)
  if (!header || !ACCEPTED_FORMATS.has(header.format))
    throw new InvalidInputError({ image: messages.unsupportedImage }, "unsupported_image")
  if (header.width * header.height > LIMITS.imagePixels)
    throw new ApiError(413, "too_large", messages.tooManyPixels)
}

/** Decodes to upright sRGB pixels. Raw pixels carry no metadata, so none can reach the output. */
const decodePixels = async (bytes: Buffer) => {
  // Phone cameras write JPEGs with harmless warnings, on which sharp fails by default.
  const upright = sharp(bytes, { failOn: "error" }).autoOrient().flatten({ background: "white" })
  const { data, info } = await shrinkToFit(upright, LARGE.edge)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new InvalidInputError({ image: messages.damagedImage }, "damaged_image")
    })
  const { width, height, channels } = info
  return { pixels: sharp(data, { raw: { width, height, channels } }), width, height }
}

const encodeWebp = (pixels: Sharp, { edge, quality }: typeof LARGE) =>
  shrinkToFit(pixels.clone(), edge).webp({ quality, effort: WEBP_EFFORT }).toBuffer()

const computeBlurhash = async (pixels: Sharp) => {
  const { data, info } = await shrinkToFit(pixels.clone(), BLURHASH.edge)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const { columnCount, rowCount } = BLURHASH
  return encodeBlurhash(new Uint8ClampedArray(data), info.width, info.height, columnCount, rowCount)
}

/** Converts an upload to the sizes that Sekka serves, or throws an ApiError that says why not. */
export const processImage = async (bytes: Buffer) => {
  await assertAcceptable(bytes)
  const { pixels, width, height } = await decodePixels(bytes)
  const [large, thumbnail, blurhash] = await Promise.all([
    encodeWebp(pixels, LARGE),
    encodeWebp(pixels, THUMBNAIL),
    computeBlurhash(pixels),
  ])
  return { files: { large, thumbnail }, width, height, blurhash }
}

export type ProcessedImage = Awaited<ReturnType<typeof processImage>>
