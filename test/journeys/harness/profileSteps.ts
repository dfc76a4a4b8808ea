import sharp from "sharp"
import {
  drawLogo,
  drawMenu,
  drawStorefront,
  PALETTES,
} from "../../../dev/samples/pictures/index.ts"

const PICTURES = [
  drawLogo(PALETTES.tomato, "fish", "Sardina"),
  drawMenu(PALETTES.olive, "leaf", "Salata"),
  drawStorefront(PALETTES.forest, "cup", "Ahwa"),
]

export const createImageFiles = () =>
  Promise.all(
    PICTURES.map(async (svg, index) => ({
      name: `work-${index}.jpg`,
      mimeType: "image/jpeg",
      buffer: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
    })),
  )

export const pickFiles = async (page, buttonName, files) => {
  const fileChooser = page.waitForEvent("filechooser")
  await page.getByRole("button", { name: buttonName }).click()
  await (await fileChooser).setFiles(files)
}
