import {
  drawCircle,
  drawPanel,
  drawPicture,
  drawRect,
  drawText,
  drawTextLines,
  pickColor,
  placeAt,
  repeatAround,
  repeatShape,
  SHADOW,
  strokePath,
  type Palette,
} from "./canvas.ts"
import { MOTIFS, type Motif } from "./motifs.ts"

const BODY_TEXT = "#00000038"

const drawPage = (content: string) => drawPanel(-76, -106, 152, 212, "#FFFFFF", 4) + content

export const drawResume = ({ background, accent, light, dark }: Palette, role: string) => {
  const drawSection = (index: number) =>
    drawRect(-14, index * 50 - 52, 36, 5, accent, 2) +
    drawTextLines(-14, index * 50 - 40, 78, 4, BODY_TEXT, 7)
  const after = `${drawRect(-76, -106, 52, 212, dark, 4)}${drawCircle(-50, -72, 17, accent)}${drawText(-50, -67, 13, dark, "CV")}
    ${drawTextLines(-66, -36, 32, 4, light, 9)}${repeatShape(4, (index) => strokePath(`M-65 ${24 + index * 14}h${30 - index * 5}`, accent, 4))}
    ${drawText(25, -76, 11, dark, role)}${repeatShape(3, drawSection)}`
  return drawPicture(
    background,
    `${placeAt(112, 158, drawPage(drawTextLines(-60, -86, 120, 22, SHADOW)), 0.86, -8)}${placeAt(252, 150, drawPage(after), 1.16, 3)}`,
  )
}

export const drawTranslation = (
  { background, accent, dark }: Palette,
  sourceTitle: string,
  targetTitle: string,
) => {
  const paragraphs = repeatShape(3, (index) =>
    drawTextLines(-58, index * 46 - 42, 116, 4, BODY_TEXT),
  )
  const drawHeading = (title: string) =>
    drawText(0, -72, 15, dark, title) + strokePath("M-16-58h32", accent, 3)
  return drawPicture(
    background,
    `${placeAt(110, 150, drawPage(drawHeading(sourceTitle) + paragraphs), 1, -3)}
    ${placeAt(290, 150, drawPage(`${drawHeading(targetTitle)}<g transform="scale(-1 1)">${paragraphs}</g>`), 1, 3)}
    ${drawCircle(200, 150, 27, accent)}${strokePath("M188 143h24l-6-6M212 157h-24l6 6", dark, 3)}`,
  )
}

export const drawDocument = ({ background, accent, dark }: Palette, motif: Motif, title: string) =>
  drawPicture(
    background,
    `${placeAt(176, 154, drawPage(""), 1.12, -10)}${placeAt(
      210,
      150,
      drawPage(
        `${placeAt(0, -70, MOTIFS[motif](dark, accent), 0.42)}${drawText(0, -26, 14, dark, title)}${drawTextLines(-58, -10, 116, 8, BODY_TEXT)}
    ${strokePath("M-56 84q10-24 12-6t10-4 10 2 16-4", dark, 1.6)}${placeAt(42, 78, repeatAround(3, drawRect(-12, -12, 24, 24, accent)) + strokePath("M-6 0l4 5 8-10", "#FFF", 2.5))}`,
      ),
      1.18,
      3,
    )}`,
  )

export const drawSpreadsheet = ({ background, accent, light, dark }: Palette, title: string) => {
  const drawRow = (index: number) =>
    placeAt(
      0,
      88 + index * 29,
      `${drawRect(40, 0, 320, 29, pickColor(["#0000000A", "none"], index))}
    ${drawRect(56, 12, 56 + ((index * 17) % 30), 5, BODY_TEXT, 2)}${drawRect(166, 9, 30 + ((index * 37) % 80), 11, accent, 3)}
    ${drawText(322, 19, 11, dark, (4200 + ((index * 37) % 80) * 135).toLocaleString("en-US"), 600)}`,
    )
  return drawPicture(
    background,
    `${drawPanel(40, 32, 320, 238, light, 10)}${drawRect(40, 32, 320, 50, dark, 10)}${drawText(200, 64, 18, light, title)}${repeatShape(6, drawRow)}`,
  )
}

export const drawCalendar = (
  { background, accent, light, dark }: Palette,
  motif: Motif,
  title: string,
) => {
  const drawDay = (index: number) => {
    const fill = pickColor([dark, "", accent, "", ""], index)
    const content = fill
      ? placeAt(0, 0, MOTIFS[motif](light, light), 0.24)
      : drawText(0, 4, 11, BODY_TEXT, String(index + 1))
    return placeAt(
      71 + (index % 7) * 43,
      110 + Math.floor(index / 7) * 43,
      drawRect(-19, -19, 38, 38, fill || "#0000000C", 8) + content,
    )
  }
  return drawPicture(
    background,
    drawPanel(36, 28, 328, 246, light, 12) +
      drawText(200, 68, 20, dark, title) +
      repeatShape(28, drawDay),
  )
}

export const drawQuote = (
  { background, primary, accent }: Palette,
  firstLine: string,
  secondLine: string,
) =>
  drawPicture(
    background,
    `${drawCircle(372, 24, 70, "#FFFFFF22")}${drawCircle(20, 290, 84, "#00000014")}${drawText(200, 124, 110, accent, "“")}
    ${drawText(200, 150, 30, primary, firstLine)}${drawText(200, 198, 30, primary, secondLine)}${strokePath("M130 224q70-12 140 0", accent, 5)}`,
  )

const DIAGRAMS = {
  triangle: "M-50 44h100L-50-44zM-50 30h14v14",
  parabola: "M-56 30H56M0-54V54M-42-46Q0 130 42-46",
  dialogue: "M-54-46h70v36h-44l-14 12v-12h-12zM-14 6h70v36H44v12L30 42h-44zM-42-28H4M-2 24h46",
}

export const drawChalkboard = (
  { background, accent, light, dark }: Palette,
  diagram: keyof typeof DIAGRAMS,
  lines: string[],
) =>
  drawPicture(
    background,
    `${drawPanel(24, 34, 352, 226, "#B98A55", 8)}${drawRect(33, 43, 334, 208, dark, 3)}
    ${placeAt(108, 146, strokePath(DIAGRAMS[diagram], accent, 3))}
    ${lines.map((line, index) => drawText(268, 108 + index * 44, 19, pickColor([accent, light, light], index), line, 600)).join("")}
    ${drawRect(286, 244, 30, 7, light, 3)}${drawRect(70, 238, 44, 13, accent, 3)}`,
  )
