import {
  drawCircle,
  drawGradient,
  drawPicture,
  drawRect,
  drawText,
  placeAt,
  repeatShape,
  SHADOW,
  strokePath,
  type Palette,
} from "./canvas.ts"
import { MOTIFS } from "./motifs.ts"

export const drawFloorPlan = ({ background, primary, accent }: Palette, area: string) => {
  const bed =
    drawRect(0, 0, 48, 58, accent, 3) +
    drawRect(4, 4, 18, 11, background, 3) +
    drawRect(26, 4, 18, 11, background, 3)
  return drawPicture(
    background,
    `<g opacity=".12">${repeatShape(20, (index) => strokePath(`M${index * 20} 0v300M0 ${index * 20}h400`, primary, 0.7))}</g>
    ${strokePath("M150 256H48V48h304v208H182M212 48v86M212 166v90M212 150h30M272 150h80M48 124h52M130 48v76M292 150v34M292 212v44", primary, 5)}
    ${strokePath("M150 256v-32a32 32 0 0 1 32 32M242 150v-30a30 30 0 0 1 30 30M48 28h304M48 23v10M352 23v10M28 48v208M23 48h10M23 256h10", primary, 1.2)}
    ${placeAt(290, 56, bed)}${placeAt(224, 190, bed)}${strokePath("M66 166v70h54", accent, 18)}${strokePath("M60 110V60h58", accent, 13)}
    ${drawCircle(171, 88, 17, accent)}${repeatShape(4, (index) => drawCircle(152 + (index % 2) * 38, 69 + Math.floor(index / 2) * 38, 5, primary))}
    ${drawRect(320, 196, 24, 52, accent, 11)}${drawCircle(332, 170, 8, accent)}${drawText(144, 182, 19, primary, area)}`,
  )
}

export const drawVilla = ({ background, light, dark }: Palette) =>
  drawPicture(
    background,
    `${drawGradient(background, "#FCE9CF")}${drawCircle(330, 62, 26, "#FFF8")}${drawRect(0, 240, 400, 60, "#7FA874")}
    ${drawRect(76, 150, 250, 92, light)}${drawRect(76, 150, 250, 12, SHADOW)}${drawRect(112, 74, 168, 76, light)}${drawRect(100, 66, 196, 9, dark)}${drawRect(62, 144, 278, 9, dark)}
    ${repeatShape(3, (index) => drawRect(124 + index * 33, 90, 30, 54, "#8DB9D3") + drawRect(92 + index * 41, 172, 38, 68, "#F8D98E"))}
    ${repeatShape(6, (index) => drawRect(233 + index * 8, 75, 5, 69, "#B98252"))}${drawRect(252, 174, 40, 68, "#7C4F2C")}${drawRect(84, 256, 170, 26, "#6CC3DE", 6)}
    ${placeAt(38, 188, MOTIFS.palm("#3A6B47", "#D9A441"), 1.1)}${placeAt(362, 200, MOTIFS.palm("#3A6B47", "#D9A441"), 0.9)}`,
  )
