import {
  drawCircle,
  drawEllipse,
  drawGradient,
  drawPicture,
  drawRect,
  fillPath,
  HIGHLIGHT,
  pickColor,
  placeAt,
  repeatShape,
  scatterShapes,
  SHADOW,
  strokePath,
  type Palette,
} from "./canvas.ts"
import { MOTIFS } from "./motifs.ts"

const SKIN = "#D9A078"
const HAIR = "#2B1D1A"

const drawWater = (color: string) =>
  drawRect(0, 210, 400, 90, color) +
  repeatShape(14, (index) =>
    strokePath(
      `M${(index * 97) % 380} ${222 + ((index * 29) % 70)}h${18 + (index % 3) * 12}`,
      HIGHLIGHT,
      2.5,
    ),
  )

const FELUCCA = `${fillPath("M-34-12Q-10-90 40-132Q22-70 30-12z", "#FFF8EA")}${strokePath("M-38-8Q-12-92 42-134M2 0v-88", "#47201A")}${fillPath("M-50-4h104Q42 14 24 14h-52q-16 0-22-18z", "#47201A")}`
const BIRDS = strokePath("M60 62q7-8 13 0q6-8 13 0M98 42q5-6 10 0q5-6 10 0", "#47201A")

export const drawNileSunset = () =>
  drawPicture(
    "#F7A35C",
    `${drawGradient("#E8635A", "#FDD58A")}${drawCircle(140, 168, 54, "#FFF1C4")}${fillPath("M0 212v-26q70-26 150 4t250-18v40z", "#A5484A")}
    ${drawWater("#2F5D7C")}${placeAt(40, 166, MOTIFS.palm("#47201A", "#47201A"), 0.85)}${placeAt(256, 240, FELUCCA, 1.35)}${placeAt(356, 218, FELUCCA, 0.5)}${BIRDS}`,
  )

export const drawCitadel = () => {
  const drawTower = (x: number, y: number, width: number, fill: string) =>
    drawRect(x, y, width, 212 - y, fill) +
    repeatShape(Math.ceil(width / 14), (index) => drawRect(x + index * 14, y - 7, 8, 8, fill))
  return drawPicture(
    "#BFE0F2",
    `${drawGradient("#7DBDE6", "#EAF5FA")}${drawCircle(336, 58, 26, "#FFE9A8")}${drawTower(132, 92, 134, "#EBCF9C")}
    ${drawTower(108, 76, 36, "#DDB97C")}${drawTower(256, 76, 36, "#DDB97C")}${drawTower(42, 172, 316, "#CFA868")}${fillPath("M182 212v-52a18 18 0 0 1 36 0v52z", "#6B4526")}
    ${repeatShape(5, (index) => drawRect(121 + index * 37, 108, 10, 20, "#6B4526", 5))}${drawWater("#1F6FA8")}${BIRDS}
    ${repeatShape(3, (index) => placeAt(80 + index * 120, 244 + (index % 2) * 22, fillPath("M-36-8h72Q28 12 14 12h-30q-14 0-20-20z", pickColor(["#F6C945", "#E2572B", "#FFFFFF"], index))))}`,
  )
}

export const drawPyramids = () =>
  drawPicture(
    "#2A2C5E",
    `${drawGradient("#1E2152", "#B5587A")}${placeAt(
      200,
      20,
      scatterShapes(60, 230, (index) => drawCircle(0, 0, 0.7 + (index % 3) * 0.4, "#FFF")),
    )}
    ${fillPath("M326 34a28 28 0 1 0 24 42a24 24 0 0 1-24-42z", "#FFF1C4")}
    ${[
      [300, 0.72],
      [84, 0.56],
      [186, 1.1],
    ]
      .map(([x = 0, scale]) =>
        placeAt(
          x,
          232,
          fillPath("M-110 0L0-130 110 0z", "#F0B76B") + fillPath("M0-130L110 0H34z", "#B9774A"),
          scale,
        ),
      )
      .join("")}
    ${fillPath("M0 226q110-14 210 6t190-8v76H0z", "#D9925A")}${fillPath("M0 276q150-46 400-6v30H0z", "#A8623F")}`,
  )

export const drawNubianVillage = () => {
  const drawHouse = (index: number) =>
    placeAt(
      52 + index * 98,
      212,
      `${drawCircle(0, -82 - (index % 2) * 26, 30, "#FFF8EA")}
    ${drawRect(-47, -84 - (index % 2) * 26, 94, 112, pickColor(["#2E8CC4", "#F6C945", "#E2725B", "#3FA796"], index))}${fillPath("M-14 0v-32a14 14 0 0 1 28 0V0z", "#47201A")}
    ${repeatShape(6, (column) => fillPath(`M${column * 15 - 45} ${-62 - (index % 2) * 26}l7.5-13 7.5 13z`, "#FFF8EA"))}${drawCircle(-30, -34, 6, "#FFF8EA")}${drawCircle(30, -34, 6, "#FFF8EA")}`,
    )
  return drawPicture(
    "#FCE3B8",
    `${fillPath("M0 130q120-70 230-30t170-20v140H0z", "#EDB877")}${placeAt(250, 76, MOTIFS.palm("#3A6B47", "#E2572B"), 0.8)}${repeatShape(4, drawHouse)}${drawWater("#1F6FA8")}${BIRDS}`,
  )
}

export const drawPortrait = ({ background, primary, accent, light }: Palette) =>
  drawPicture(
    background,
    `${drawCircle(200, 150, 118, light)}${repeatShape(2, (index) => placeAt(66 + index * 268, 216, MOTIFS.leaf(accent, light), 1.1, index * 50 - 25))}
    ${fillPath("M96 300q6-78 104-82q98 4 104 82z", accent)}${fillPath("M200 46c66 0 78 70 68 120q22 70-68 92q-90-22-68-92c-10-50 2-120 68-120z", primary)}
    ${drawEllipse(200, 142, 45, 56, SKIN)}${fillPath("M150 126q14-52 50-50q40 0 52 52q-24-30-52-32q-28 4-50 30z", primary)}
    ${strokePath("M172 138q9 8 18 0M210 138q9 8 18 0M171 124q10-6 19-2M210 122q9-4 19 2", HAIR, 2.6)}${strokePath("M200 146v14h-5M156 214q44 30 92-8", SHADOW, 3)}
    ${drawCircle(173, 160, 8, "#E2725B66")}${drawCircle(227, 160, 8, "#E2725B66")}${fillPath("M186 172h28q-14 18-28 0z", "#A63D2F")}`,
  )

const drawStringLights = () =>
  strokePath("M0 14q200 70 400 0", HIGHLIGHT, 1.5) +
  repeatShape(11, (index) =>
    placeAt(
      index * 40,
      54 - (index - 5) ** 2 * 1.4,
      drawCircle(0, 0, 10, "#FFE7A344") + drawCircle(0, 0, 4, "#FFE7A3"),
    ),
  )

const COUPLE = `${fillPath("M-44-112q20-12 38 0l2 58-6 54h-30l-6-54z", "#1D1E2B")}${fillPath("M-32-116h14l-7 26z", "#FFF")}${drawCircle(-24, -132, 14, HAIR)}${drawCircle(-22, -128, 12, SKIN)}
  ${fillPath("M18-136q44 30 52 116L24-60z", "#FFFFFF88")}${drawCircle(14, -123, 14, HAIR)}${drawCircle(10, -119, 11, SKIN)}
  ${fillPath("M0-104q12-6 24 0l-2 30Q58-40 66 0h-92Q-20-44 2-74z", "#FFF")}${strokePath("M16-98l-4 24-14 2", SKIN, 6)}${placeAt(-6, -72, MOTIFS.flower("#E2607B", "#FFE7A3"), 0.24)}`

export const drawFlowerArch = (
  { background, primary, accent, light }: Palette,
  centerpiece: "couple" | "bench",
) => {
  const bench = `${strokePath("M-48-12V0M48-12V0", "#D5A845", 5)}${drawRect(-54, -76, 108, 56, light, 26)}${drawRect(-64, -40, 128, 30, light, 13)}${strokePath("M-46-36h92", SHADOW)}`
  const drawBloom = (index: number) =>
    placeAt(
      0,
      0,
      placeAt(
        0,
        -112 + (index % 3) * 7,
        placeAt(8, -12, MOTIFS.leaf("#5E9468", "#5E9468"), 0.3, index * 70) +
          placeAt(
            0,
            0,
            MOTIFS.flower(pickColor([light, accent, primary], index), "#F6C945"),
            0.24 + (index % 2) * 0.1,
          ),
      ),
      1,
      index * 11 - 132,
    )
  return drawPicture(
    background,
    `${drawCircle(200, 176, 108, HIGHLIGHT)}${drawRect(0, 256, 400, 44, SHADOW)}${drawStringLights()}
    ${placeAt(200, 176, repeatShape(25, drawBloom))}${placeAt(198, 268, centerpiece === "couple" ? COUPLE : bench, 1.08)}`,
  )
}

export const drawCoupleAtSunset = () =>
  drawPicture(
    "#F7A35C",
    `${drawGradient("#8C5A9E", "#FDC58A")}${drawCircle(200, 170, 84, "#FFF1C4AA")}${drawWater("#5B6FA3")}
    ${fillPath("M0 300v-26q200-30 400 0v26z", "#E7BE8F")}${placeAt(196, 280, COUPLE, 1.35)}${BIRDS}`,
  )

export const drawBalloons = ({ background, primary, accent, light }: Palette) =>
  drawPicture(
    background,
    repeatShape(13, (index) => {
      const x = 56 + ((index * 89) % 300)
      const y = 58 + ((index * 47) % 110)
      return `${strokePath(`M${x} ${y + 32}Q${x} 240 200 310`, SHADOW, 1.2)}${drawEllipse(x, y, 28, 34, pickColor([primary, accent, light], index))}${drawEllipse(x - 10, y - 13, 5, 9, HIGHLIGHT)}`
    }),
  )
