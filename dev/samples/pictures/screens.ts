import {
  drawCircle,
  drawPanel,
  drawPicture,
  drawRect,
  drawText,
  drawTextLines,
  fillPath,
  HIGHLIGHT,
  pickColor,
  placeAt,
  repeatShape,
  strokePath,
  type Palette,
} from "./canvas.ts"
import { MOTIFS, type Motif } from "./motifs.ts"

const PLAY_ICON = "M-6-9l16 9-16 9z"

/** `content` is drawn on a screen 100 wide and 210 high, centered on the origin. */
const drawPhone = (fill: string, content: string) =>
  `${drawPanel(-55, -110, 110, 220, "#17171C", 17)}${drawRect(-50, -105, 100, 210, fill, 13)}${content}${drawRect(-13, -101, 26, 6, "#17171C", 3)}`

const drawBrowser = ({ accent, light }: Palette, content: string) =>
  drawPicture(
    accent,
    `${drawPanel(28, 26, 344, 248, light, 10)}
    ${repeatShape(3, (index) => drawCircle(43 + index * 11, 38, 3.2, pickColor(["#F2655A", "#F5BD4F", "#61C454"], index)))}
    ${drawRect(130, 33, 140, 10, "#00000012", 5)}${content}`,
  )

const drawBars = (count: number, spacing: number, height: number, colors: string[]) =>
  repeatShape(count, (index) => {
    const barHeight = height * (0.25 + (0.6 * index) / count + ((index * 7) % 3) * 0.1)
    return drawRect(
      index * spacing,
      -barHeight,
      spacing * 0.62,
      barHeight,
      pickColor(colors, index),
      2.5,
    )
  })

export const drawAppScreens = (
  { background, primary, accent, light, dark }: Palette,
  motif: Motif,
  name: string,
) => {
  const mark = MOTIFS[motif](primary, accent)
  const welcome = `${placeAt(0, -30, mark, 0.55)}${drawText(0, 26, 15, primary, name)}${drawRect(-36, 68, 72, 18, accent, 9)}`
  const list = `${drawRect(-42, -84, 84, 14, "#00000012", 7)}${repeatShape(4, (index) =>
    placeAt(
      0,
      index * 39 - 44,
      `${drawRect(-42, -16, 32, 32, background, 7)}${placeAt(-26, 0, mark, 0.2)}${drawTextLines(-3, -11, 44, 2, "#0004")}${drawRect(-3, 7, 20, 6, accent, 3)}`,
    ),
  )}`
  const map = `${strokePath("M-46-56h92M-46-8h92M-20-88V28M22-88V28", "#00000014", 7)}${strokePath("M-20 16V-8h42v-48", accent, 4)}
    ${drawCircle(-20, 16, 5, dark)}${drawCircle(22, -58, 9, dark)}${drawCircle(22, -58, 3.5, light)}
    ${drawRect(-44, 40, 88, 58, dark, 9)}${drawTextLines(-34, 52, 56, 2, light)}${drawRect(-34, 74, 68, 14, accent, 7)}`
  return drawPicture(
    background,
    `${drawCircle(200, 150, 138, HIGHLIGHT)}${placeAt(84, 160, drawPhone(light, list), 0.94, -6)}
    ${placeAt(316, 160, drawPhone(light, map), 0.94, 6)}${placeAt(200, 150, drawPhone(background, welcome), 1.12)}`,
  )
}

export const drawLandingPage = (palette: Palette, motif: Motif, headline: string) => {
  const { background, primary, accent, dark } = palette
  return drawBrowser(
    palette,
    `${drawRect(28, 50, 344, 150, background)}${drawText(130, 108, 21, primary, headline)}
    <g opacity=".5">${drawTextLines(70, 124, 120, 2, primary)}</g>${drawRect(94, 152, 72, 22, accent, 11)}
    ${drawCircle(296, 125, 58, HIGHLIGHT)}${placeAt(296, 125, MOTIFS[motif](primary, accent), 0.82)}
    ${repeatShape(3, (index) => placeAt(48 + index * 106, 220, drawCircle(13, 16, 13, pickColor([accent, dark], index)) + drawTextLines(34, 6, 56, 3, "#0003")))}`,
  )
}

export const drawOnlineStore = (palette: Palette, products: Motif[], name: string) => {
  const { background, primary, accent, light, dark } = palette
  const drawProduct = (motif: Motif, index: number) =>
    placeAt(
      93 + index * 107,
      152,
      `${drawRect(-49, -52, 98, 108, background, 8)}${placeAt(0, 2, MOTIFS[motif](primary, accent), 0.7)}
    ${drawText(0, 75, 11, dark, `EGP ${350 + index * 170}`)}${drawRect(-36, 86, 72, 18, dark, 9)}${strokePath("M-4 95h8M0 91v8", light)}`,
    )
  return drawBrowser(
    palette,
    `${drawRect(28, 50, 344, 36, dark)}${drawText(200, 74, 16, light, name)}
    ${strokePath("M46 63h14M46 68h14M46 73h14", light, 1.6)}${drawCircle(348, 68, 7, accent)}${products.map(drawProduct).join("")}`,
  )
}

export const drawDashboard = (palette: Palette, figures: string[]) => {
  const { background, primary, accent, dark } = palette
  const drawFigure = (figure: string, index: number) =>
    placeAt(
      142 + index * 88,
      88,
      drawRect(-40, -26, 80, 52, background, 7) + drawText(0, 6, 17, primary, figure),
    )
  return drawBrowser(
    palette,
    `${fillPath("M28 50h62v224H38q-10 0-10-10z", dark)}${drawCircle(59, 76, 11, accent)}
    ${drawTextLines(42, 106, 36, 6, "#FFF8", 19)}${figures.map(drawFigure).join("")}${placeAt(104, 256, drawBars(8, 20, 122, [dark, accent]))}
    <circle cx="316" cy="196" r="32" fill="none" stroke="${dark}" stroke-width="15"/>${strokePath("M316 164a32 32 0 0 1 18 58", accent, 15)}`,
  )
}

export const drawGrowthChart = (
  { background, primary, accent }: Palette,
  figure: string,
  label: string,
) => {
  const line = "M36 246l47-12 47 6 47-34 47 8 47-48 47-16 46-62"
  return drawPicture(
    background,
    `<g opacity=".18">${strokePath("M36 144h328M36 184h328M36 224h328M36 264h328", primary, 1)}</g>
    <g opacity=".3">${fillPath(`${line}V264H36z`, accent)}</g>${strokePath(line, accent, 5)}${drawCircle(364, 88, 9, primary)}
    ${drawText(140, 92, 50, primary, figure)}${drawText(140, 120, 15, primary, label, 500)}`,
  )
}

export const drawSlides = (
  { background, accent, light, dark }: Palette,
  motif: Motif,
  title: string,
) =>
  drawPicture(
    background,
    `${placeAt(150, 140, `${drawPanel(0, 0, 224, 132, light)}${drawTextLines(16, 64, 62, 5, "#0003", 11)}${placeAt(100, 116, drawBars(6, 19, 86, [dark, accent]))}`)}
    ${placeAt(26, 28, `${drawPanel(0, 0, 236, 136, dark)}${drawText(80, 66, 19, light, title)}${strokePath("M56 84h48", accent, 4)}${placeAt(188, 68, MOTIFS[motif](light, accent), 0.62)}`)}`,
  )

export const drawReels = (
  { background, primary, accent, light, dark }: Palette,
  motif: Motif,
  captions: string[],
) => {
  const drawReel = (caption: string, index: number) => {
    const ink = pickColor([dark, primary, light], index)
    return placeAt(
      78 + index * 122,
      142 + (index % 2) * 16,
      drawPhone(
        pickColor([accent, background, dark], index),
        `${placeAt(0, -32, MOTIFS[motif](ink, index === 0 ? light : accent), 0.66, index * 12 - 12)}${drawRect(-42, 26, 84, 25, light, 5)}
      ${drawText(0, 43, 12, dark, caption)}${placeAt(-32, 74, fillPath(PLAY_ICON, ink), 0.6)}${strokePath("M-38 92h76", HIGHLIGHT, 3)}${strokePath(`M-38 92h${20 + index * 22}`, ink, 3)}`,
      ),
    )
  }
  return drawPicture(
    background,
    drawCircle(200, 150, 150, HIGHLIGHT) + captions.map(drawReel).join(""),
  )
}

const drawWaveform = (
  count: number,
  spacing: number,
  height: number,
  getColor: (index: number) => string,
) =>
  repeatShape(count, (index) => {
    const amplitude = height * (0.12 + Math.abs(Math.sin(index * 0.9) * Math.cos(index * 0.23)))
    return strokePath(
      `M${index * spacing} ${-amplitude / 2}v${amplitude}`,
      getColor(index),
      spacing * 0.55,
    )
  })

export const drawVideoTimeline = (
  { background, primary, accent, light }: Palette,
  motif: Motif,
  subtitle: string,
) =>
  drawPicture(
    "#1D1E24",
    `${drawRect(64, 18, 272, 160, background, 8)}${placeAt(200, 80, MOTIFS[motif](primary, accent), 0.9)}
    ${drawRect(104, 142, 192, 26, "#000B", 5)}${drawText(200, 160, 13, light, subtitle, 500)}
    ${repeatShape(3, (index) => drawRect(56 + index * 112, 198, 64, 14, "#8E7CF0", 4))}
    ${repeatShape(5, (index) => drawRect(20 + index * 73, 218, 69, 32, pickColor([accent, "#4FA3D9"], index), 5))}
    ${placeAt(
      22,
      270,
      drawWaveform(72, 5, 20, () => "#58C58B"),
    )}${strokePath("M226 192v94", light)}${fillPath("M219 186h14l-7 10z", light)}`,
  )

export const drawAudioTrack = (
  { background, primary, accent }: Palette,
  motif: Motif,
  title: string,
) =>
  drawPicture(
    background,
    `${placeAt(200, 82, MOTIFS[motif](primary, accent), 0.85)}${drawText(200, 168, 22, primary, title)}
    ${drawCircle(60, 226, 24, primary)}${placeAt(60, 226, fillPath(PLAY_ICON, background))}
    ${placeAt(
      104,
      226,
      drawWaveform(33, 8, 52, (index) => (index < 19 ? accent : primary)),
    )}`,
  )
