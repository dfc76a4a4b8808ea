import { escape, range } from "es-toolkit"

export const CANVAS = { width: 400, height: 300 }

export interface Palette {
  background: string
  /** Stands out against `background`. */
  primary: string
  accent: string
  light: string
  dark: string
}

const createPalette = (
  background: string,
  primary: string,
  accent: string,
  light: string,
  dark: string,
): Palette => ({ background, primary, accent, light, dark })

export const PALETTES = {
  forest: createPalette("#14352B", "#F3E9D2", "#D9A441", "#FBF6EA", "#0D241D"),
  mustard: createPalette("#F6C945", "#23211E", "#E2572B", "#FFF9E8", "#23211E"),
  sea: createPalette("#DCE9F5", "#1B4B8A", "#F2A541", "#FFFFFF", "#12294A"),
  clay: createPalette("#F4DCD0", "#A63D2F", "#E59A5B", "#FFF8F3", "#47201A"),
  night: createPalette("#2A2C5E", "#F1F0F7", "#FF7A59", "#FAFAFF", "#191A3D"),
  olive: createPalette("#E3EFDC", "#3A6B47", "#E0A93B", "#FBFDF8", "#1F3826"),
  rose: createPalette("#FBE0E4", "#B0305C", "#F29E7B", "#FFF9FA", "#4A1830"),
  teal: createPalette("#0F6B6B", "#FDF3DC", "#F7B538", "#F7FCFB", "#093C3E"),
  sand: createPalette("#EFE3CC", "#8A5A2B", "#2E8C86", "#FFFCF5", "#3A2A1A"),
  lilac: createPalette("#E6E0F7", "#5A3FB5", "#FF8FA3", "#FDFCFF", "#271C52"),
  tomato: createPalette("#D8432F", "#FFF3DF", "#FFC145", "#FFF9F0", "#4B140E"),
  charcoal: createPalette("#24262B", "#EBCB8B", "#C9824A", "#F8F5EE", "#15161A"),
}

export const drawPicture = (background: string, content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS.width} ${CANVAS.height}"
    stroke-linecap="round" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${background}"/>${content}</svg>`

export const drawRect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`

export const drawCircle = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`

export const drawEllipse = (x: number, y: number, radiusX: number, radiusY: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`

export const fillPath = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`

export const strokePath = (path: string, stroke: string, width = 2) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`

/** Draws one line of text centered on `x`. */
export const drawText = (
  x: number,
  y: number,
  size: number,
  fill: string,
  text: string,
  weight = 700,
) =>
  `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${fill}"
    direction="${/\p{Script=Arabic}/u.test(text) ? "rtl" : "ltr"}"
    font-family="Montserrat, Alexandria, sans-serif" text-anchor="middle">${escape(text)}</text>`

export const placeAt = (x: number, y: number, content: string, scale = 1, degrees = 0) =>
  `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${content}</g>`

export const repeatShape = (count: number, draw: (index: number) => string) =>
  range(count).map(draw).join("")

/** Repeats `content` evenly around the origin. */
export const repeatAround = (count: number, content: string) =>
  repeatShape(count, (index) => placeAt(0, 0, content, 1, (360 * index) / count))

const GOLDEN_ANGLE = 137.508

/** Spreads shapes over a disc as a sunflower does its seeds: evenly, yet with no visible grid. */
export const scatterShapes = (count: number, radius: number, draw: (index: number) => string) =>
  repeatShape(count, (index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count)
    return placeAt(0, 0, placeAt(distance, 0, draw(index), 1, index * 53), 1, index * GOLDEN_ANGLE)
  })

export const pickColor = (colors: string[], index: number) =>
  colors[index % colors.length] ?? "none"

/** Bars that stand for a paragraph. */
export const drawTextLines = (
  x: number,
  y: number,
  width: number,
  count: number,
  fill: string,
  spacing = 8,
) =>
  repeatShape(count, (index) =>
    drawRect(x, y + index * spacing, width * (1 - ((index * 3) % 4) * 0.1), 3, fill, 1.5),
  )

export const SHADOW = "#00000022"
export const HIGHLIGHT = "#FFFFFF44"

/** A rectangle with a drop shadow. */
export const drawPanel = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 6,
) =>
  drawRect(x + 3, y + 5, width, height, SHADOW, radius) +
  drawRect(x, y, width, height, fill, radius)

export const drawGradient = (top: string, bottom: string) =>
  `<linearGradient id="backdrop" x2="0" y2="1"><stop stop-color="${top}"/><stop offset=".75" stop-color="${bottom}"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#backdrop)"/>`
