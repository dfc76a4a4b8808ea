import { createHash, randomUUID } from "node:crypto"
import { existsSync, readFileSync } from "node:fs"
import { mkdir, readdir, readFile, rename, writeFile } from "node:fs/promises"
import { createRequire } from "node:module"
import { join } from "node:path"
import { fileURLToPath } from "node:url"
import { deserialize, serialize } from "node:v8"
import { processImage, type ProcessedImage } from "@sekka/server/features/images/processImage.ts"
import { once } from "es-toolkit"
import sharp from "sharp"

const FONTS_DIRECTORY = fileURLToPath(new URL("../../../app/src/assets/fonts", import.meta.url))
const CACHE_DIRECTORY = fileURLToPath(new URL("../../../.cache/sample-pictures", import.meta.url))
const PIPELINE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve("@sekka/server/features/images/processImage.ts"),
)
/** Twice the 72 dots per inch at which one SVG unit is one pixel. */
const DENSITY = 144

/** Rendering text with a `fontfile` makes that font available to the whole process, SVG included. */
const loadFonts = once(async () => {
  const fileNames = (await readdir(FONTS_DIRECTORY)).filter((name) => name.endsWith(".ttf"))
  for (const fileName of fileNames)
    await sharp({ text: { text: "a", fontfile: join(FONTS_DIRECTORY, fileName) } })
      .raw()
      .toBuffer()
})

/** Renders an SVG picture as the JPEG that a phone would upload. */
const rasterizePicture = async (svg: string) => {
  await loadFonts()
  return sharp(Buffer.from(svg), { density: DENSITY })
    .jpeg({ quality: 95, chromaSubsampling: "4:4:4", optimizeCoding: false })
    .toBuffer()
}

/** Passes a picture through the server's image pipeline. The result is cached until either changes. */
export const renderPicture = async (svg: string) => {
  const cacheKey = createHash("sha256").update(PIPELINE_SOURCE).update(svg).digest("hex")
  const cachePath = join(CACHE_DIRECTORY, cacheKey)
  if (existsSync(cachePath)) return deserialize(await readFile(cachePath)) as ProcessedImage

  const image = await processImage(await rasterizePicture(svg))
  // Renaming is atomic, so a server that seeds at the same time never reads half a file.
  const temporaryPath = `${cachePath}.${randomUUID()}`
  await mkdir(CACHE_DIRECTORY, { recursive: true })
  await writeFile(temporaryPath, serialize(image))
  await rename(temporaryPath, cachePath)
  return image
}
