import {
  drawCircle,
  drawEllipse,
  drawPanel,
  drawPicture,
  drawRect,
  drawText,
  drawTextLines,
  fillPath,
  HIGHLIGHT,
  pickColor,
  placeAt,
  repeatAround,
  repeatShape,
  SHADOW,
  strokePath,
  type Palette,
} from "./canvas.ts"
import { MOTIFS, type Motif } from "./motifs.ts"

export const drawLogo = ({ background, primary, accent }: Palette, motif: Motif, name: string) =>
  drawPicture(
    background,
    placeAt(200, 130, MOTIFS[motif](primary, accent), 1.05) + drawText(200, 220, 26, primary, name),
  )

export const drawMenu = (
  { background, accent, light, dark }: Palette,
  motif: Motif,
  title: string,
) => {
  const drawDish = (
    index: number,
  ) => `${drawRect(-52, index * 25 - 44, 46 + ((index * 13) % 24), 4.5, dark, 2)}
    ${drawRect(-52, index * 25 - 35, 72, 2.5, SHADOW, 1)}${drawText(44, index * 25 - 36, 10, accent, String(45 + ((index * 35) % 60)))}`
  const page = `${drawPanel(-68, -102, 136, 204, light)}${drawText(0, -70, 17, dark, "المنيو")}
    ${strokePath("M-14-58h28", accent)}${repeatShape(5, drawDish)}`
  const cover = `${drawPanel(-68, -102, 136, 204, dark)}${placeAt(0, -26, MOTIFS[motif](light, accent), 0.8)}
    ${drawText(0, 52, 19, light, title)}${strokePath("M-18 70h36", accent, 3)}`
  return drawPicture(
    background,
    placeAt(270, 152, page, 1.05, 5) + placeAt(132, 148, cover, 1.05, -6),
  )
}

export const drawBusinessCards = (
  { background, primary, accent, light, dark }: Palette,
  motif: Motif,
  name: string,
) => {
  const front = `${drawPanel(-95, -55, 190, 110, background)}${placeAt(0, -12, MOTIFS[motif](primary, accent), 0.52)}${drawText(0, 38, 15, primary, name)}`
  const back = `${drawPanel(-95, -55, 190, 110, light)}${drawRect(-76, -22, 84, 8, dark, 4)}
    ${drawTextLines(-76, 4, 76, 3, "#0004", 11)}${placeAt(54, 8, MOTIFS[motif](dark, accent), 0.42)}`
  return drawPicture(accent, placeAt(250, 198, back, 1.05, 7) + placeAt(154, 102, front, 1.05, -9))
}

export const drawPackaging = (
  { background, accent, light, dark }: Palette,
  motif: Motif,
  name: string,
) => {
  const drawPouch = (
    fill: string,
    ink: string,
    detail: string,
  ) => `${drawEllipse(4, 2, 62, 7, SHADOW)}
    ${fillPath("M-46-160h92l8 150q0 10-10 10h-88q-10 0-10-10z", fill)}${drawRect(-46, -160, 92, 13, SHADOW)}
    ${fillPath("M36-147h11l7 137q0 10-10 10z", SHADOW)}
    ${placeAt(-2, -96, MOTIFS[motif](ink, detail), 0.55)}${drawText(-2, -42, 15, ink, name)}${strokePath("M-16-26h28", detail)}`
  return drawPicture(
    background,
    `${drawRect(0, 222, 400, 78, SHADOW)}${placeAt(88, 244, drawPouch(light, dark, accent), 0.88)}
    ${placeAt(312, 244, drawPouch(accent, dark, light), 0.88)}${placeAt(200, 256, drawPouch(dark, light, accent), 1.24)}`,
  )
}

export const drawPaperCups = (
  { background, primary, accent, light, dark }: Palette,
  motif: Motif,
  name: string,
) => {
  const drawCup = (
    fill: string,
    ink: string,
  ) => `${drawEllipse(6, 1, 48, 7, SHADOW)}${fillPath("M-50-140h100L36 0h-72z", fill)}
    ${fillPath("M36-140h14L36 0H26z", SHADOW)}${fillPath("M-44-162h88l4 14h-96z", dark)}${drawRect(-56, -150, 112, 12, dark, 5)}
    ${placeAt(0, -86, MOTIFS[motif](ink, accent), 0.52)}${drawText(0, -34, 15, ink, name)}`
  return drawPicture(
    accent,
    `${drawCircle(200, 160, 128, HIGHLIGHT)}${drawRect(0, 232, 400, 68, light)}
    ${placeAt(148, 254, drawCup(background, primary), 1.25)}${placeAt(272, 258, drawCup(primary, background))}`,
  )
}

export const drawStorefront = (
  { background, primary, accent, light, dark }: Palette,
  motif: Motif,
  name: string,
) =>
  drawPicture(
    "#E9DFD0",
    `${drawRect(44, 28, 312, 240, background, 4)}${drawText(200, 76, 32, primary, name)}
    ${drawRect(64, 120, 176, 112, "#FCE7B2", 3)}${placeAt(152, 186, MOTIFS[motif](dark, accent), 0.6)}
    ${drawRect(258, 120, 78, 148, dark, 3)}${drawRect(268, 134, 58, 84, "#FCE7B2", 2)}${drawCircle(270, 230, 3, accent)}
    ${repeatShape(10, (index) => fillPath(`M${35 + index * 33} 94h33v32a16.5 14 0 0 1-33 0z`, pickColor([accent, light], index)))}
    ${drawRect(0, 266, 400, 34, "#B9AE9E")}
    ${repeatShape(2, (index) => placeAt(26 + index * 348, 268, `${strokePath("M0-20v-30", dark, 3)}${drawCircle(0, -62, 21, "#4F8A5B")}${fillPath("M-15-26h30L10 2h-20z", "#B5623C")}`))}`,
  )

export const drawPoster = (
  { background, primary, accent, light, dark }: Palette,
  motif: Motif,
  headline: string,
) =>
  drawPicture(
    background,
    `${placeAt(200, 112, repeatAround(14, fillPath("M0 0l-36-320h72z", "#FFFFFF1C")))}
    ${drawCircle(200, 112, 74, primary)}${placeAt(200, 112, MOTIFS[motif](background, accent))}
    ${placeAt(200, 222, drawPanel(-140, -28, 280, 56, dark, 8) + drawText(0, 10, 27, light, headline), 1, -3)}
    ${repeatShape(4, (index) => placeAt(52 + index * 22 + (index > 1 ? 230 : 0), 60 + ((index * 67) % 100), fillPath("M0-12Q2-2 12 0Q2 2 0 12Q-2 2-12 0Q-2-2 0-12z", accent)))}`,
  )

export const drawSocialGrid = (
  { background, primary, accent, light, dark }: Palette,
  motif: Motif,
  words: string[],
) => {
  const drawTile = (index: number) => {
    const fill = pickColor([background, dark, accent, primary, background, dark], index)
    const ink = pickColor([primary, light, dark, background, primary, accent], index)
    const content =
      index % 2 === 0
        ? placeAt(0, 0, MOTIFS[motif](ink, index === 2 ? light : accent), 0.72, index * 6 - 12)
        : drawText(0, 4, 21, ink, words[(index - 1) / 2] ?? "") + strokePath("M-20 22h40", ink, 3)
    return placeAt(
      74 + (index % 3) * 126,
      87 + Math.floor(index / 3) * 126,
      drawRect(-60, -60, 120, 120, fill, 8) + content,
    )
  }
  return drawPicture(light, repeatShape(6, drawTile))
}

export const drawLettering = ({ background, primary, accent }: Palette, word: string) => {
  const drawStar = (color: string, width: number) =>
    repeatAround(8, strokePath("M-20-20h40", color, width))
  return drawPicture(
    background,
    `<g opacity=".3">${repeatShape(48, (index) => placeAt((index % 8) * 56.6 + 2, Math.floor(index / 8) * 56.6 + 8, drawStar(accent, 1)))}</g>
    ${placeAt(200, 150, repeatAround(8, drawRect(-94, -94, 188, 188, background)))}
    ${placeAt(200, 150, repeatAround(8, strokePath("M-39-94L0-133L39-94", accent, 3) + drawCircle(0, -112, 4, accent)))}
    ${drawText(200, 166, 54, primary, word)}`,
  )
}

export const drawMandala = ({ background, primary, accent }: Palette, petalCount: number) =>
  drawPicture(
    background,
    placeAt(
      200,
      150,
      `${repeatAround(petalCount * 2, strokePath("M-14-104q0-18 14-30q14 12 14 30", primary) + drawCircle(0, -114, 3.5, accent) + drawCircle(0, -144, 2.5, primary))}
    <circle r="104" fill="none" stroke="${primary}" stroke-width="3"/>${repeatAround(petalCount * 5, drawCircle(0, -96, 2, primary))}
    ${repeatAround(petalCount, fillPath("M0-36q-26-26 0-54q26 28 0 54z", primary) + fillPath("M0-48q-10-14 0-28q10 14 0 28z", background))}
    ${placeAt(0, 0, MOTIFS.flower(accent, primary), 0.62)}`,
    ),
  )
