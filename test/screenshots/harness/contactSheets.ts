import { statSync } from "node:fs"
import { basename, dirname, join } from "node:path"
import { chunk, escape, groupBy, sortBy } from "es-toolkit"
import sharp from "sharp"
import { glob } from "tinyglobby"
import { SCREENSHOTS_DIRECTORY } from "./output.ts"

const COLUMN_COUNT = 5
const SCENES_PER_SHEET = 10
const GAP = 28
const BACKGROUND = "#D9D9E0"

const drawCaption = (path, width) =>
  Buffer.from(
    `<svg width="${width}" height="${GAP}"><text y="21" font-family="sans-serif" font-size="16">${escape(basename(path, ".png"))}</text></svg>`,
  )

const writeContactSheet = async (scenePaths, outputPath) => {
  const { width, height } = await sharp(scenePaths[0]).metadata()
  const layers = scenePaths.flatMap((path, index) => {
    const left = GAP + (index % COLUMN_COUNT) * (width + GAP)
    const top = GAP + Math.floor(index / COLUMN_COUNT) * (height + GAP)
    return [
      { input: drawCaption(path, width), left, top: top - GAP },
      { input: path, left, top },
    ]
  })
  const canvas = {
    width: GAP + Math.min(scenePaths.length, COLUMN_COUNT) * (width + GAP),
    height: GAP + Math.ceil(scenePaths.length / COLUMN_COUNT) * (height + GAP),
    channels: 3,
    background: BACKGROUND,
  }
  await sharp({ create: canvas }).composite(layers).toFile(outputPath)
}

/** After the run, lays its scenes side by side: one set of sheets per area, language and width. */
export default function scheduleContactSheets() {
  const startedAt = Date.now()

  return async () => {
    const scenes = (await glob("*/*/*.png", { cwd: SCREENSHOTS_DIRECTORY }))
      .map((relativePath) => {
        const path = join(SCREENSHOTS_DIRECTORY, relativePath)
        return {
          path,
          setName: dirname(relativePath).replace("/", "-"),
          capturedAt: statSync(path).mtimeMs,
        }
      })
      .filter(({ capturedAt }) => capturedAt >= startedAt)

    const sets = groupBy(sortBy(scenes, ["capturedAt"]), ({ setName }) => setName)
    for (const [setName, setScenes] of Object.entries(sets)) {
      for (const [index, sheetScenes] of chunk(setScenes, SCENES_PER_SHEET).entries()) {
        const outputPath = join(SCREENSHOTS_DIRECTORY, `${setName}-${index + 1}.png`)
        await writeContactSheet(
          sheetScenes.map(({ path }) => path),
          outputPath,
        )
      }
    }
    console.log(`Screenshots and contact sheets are in ${SCREENSHOTS_DIRECTORY}`)
  }
}
