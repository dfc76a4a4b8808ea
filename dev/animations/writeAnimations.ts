// Regenerates the app's Lottie files: npx tsx dev/animations/writeAnimations.ts
import { writeFile } from "node:fs/promises"
import { join } from "node:path"
import { CELEBRATIONS } from "./celebrations.ts"
import { CANVAS_SIZE, createAnimation } from "./lottie.ts"

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../app/src/assets/animations")
const MEDALLION_Y = 250

for (const [stage, groups] of Object.entries(CELEBRATIONS)) {
  const animation = createAnimation(stage, [CANVAS_SIZE / 2, MEDALLION_Y], groups)
  await writeFile(join(OUTPUT_DIRECTORY, `${stage}.json`), `${JSON.stringify(animation)}\n`)
}
