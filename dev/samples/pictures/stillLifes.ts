import {
  drawCircle,
  drawEllipse,
  drawPanel,
  drawPicture,
  drawRect,
  fillPath,
  HIGHLIGHT,
  pickColor,
  placeAt,
  repeatAround,
  repeatShape,
  scatterShapes,
  SHADOW,
  strokePath,
  type Palette,
} from "./canvas.ts"
import { MOTIFS, type Motif } from "./motifs.ts"

const HERB = fillPath("M0-8q8 8 0 16q-8-8 0-16z", "#3F8A47")
const LEMON = drawCircle(0, 0, 46, "#FFF8D6") + MOTIFS.citrus("#F2C230", "#F8DC62")

/** Food seen from above, on a plate of radius 110 centered on the origin. */
const DISHES = {
  pizza: `${drawCircle(0, 0, 98, "#DFA35A")}${drawCircle(0, 0, 86, "#C9402B")}${scatterShapes(26, 70, () => drawEllipse(0, 0, 18, 13, "#FBE3A1"))}
    ${scatterShapes(11, 76, () => drawCircle(0, 0, 11, "#B5301F") + drawCircle(3, -2, 2, "#E8836B"))}
    ${placeAt(
      0,
      0,
      scatterShapes(16, 78, (index) =>
        index % 2 ? HERB : `<circle r="4" fill="none" stroke="#2B1D1A" stroke-width="3"/>`,
      ),
      1,
      70,
    )}${repeatAround(8, strokePath("M0 0v-97", "#7A3A1A55", 1.5))}`,
  koshari: `${drawCircle(0, 0, 92, "#D9B877")}${scatterShapes(260, 88, (index) => drawRect(-4, -2, index % 3 ? 9 : 5, 4, pickColor(["#6B4526", "#FBEBC0", "#F1D48E"], index), 2))}
    ${scatterShapes(14, 40, () => drawCircle(0, 0, 17, "#C43A22"))}${scatterShapes(18, 62, () => drawCircle(0, 0, 5, "#EDBE62"))}${scatterShapes(34, 28, () => strokePath("M-7 0q7-7 14 0", "#6E3512", 2.6))}`,
  latte: `${drawRect(60, -13, 56, 26, "#E4DED4", 13)}${drawCircle(4, 6, 80, SHADOW)}${drawCircle(0, 0, 80, "#F4F0E9")}${drawCircle(0, 0, 69, "#8A4E24")}${drawCircle(0, 0, 62, "#BC7C42")}
    ${repeatShape(4, (index) => placeAt(0, 48 - index * 25, `<path d="M0 0C-62-14-44-56 0-34C44-56 62-14 0 0z" fill="#FFF6E6" stroke="#BC7C42" stroke-width="4"/>`, 1 - index * 0.2))}`,
  fish: `${scatterShapes(60, 88, () => placeAt(0, 0, HERB, 1.7))}${placeAt(0, -4, MOTIFS.fish("#C98B4B", "#7A4420"), 1.7, -18)}
    ${placeAt(34, 62, LEMON, 0.42)}${placeAt(-44, -58, LEMON, 0.38)}${placeAt(
      -14,
      70,
      scatterShapes(3, 16, () => drawCircle(0, 0, 9, "#D8432F")),
    )}`,
  kunafa: `${drawCircle(0, 0, 94, "#C9772B")}${scatterShapes(240, 88, (index) => strokePath("M-8 0q8-5 16 0", pickColor(["#F0B04F", "#E39A3A", "#F8CB74"], index), 1.6))}
    ${repeatAround(8, strokePath("M0 0v-93", "#8A4A16", 2) + placeAt(26, -64, drawEllipse(0, 0, 5, 9, "#FFF1D2"), 1, 22))}${scatterShapes(70, 30, (index) => drawRect(0, 0, 5, 4, pickColor(["#7FA83F", "#A9C75B"], index), 1))}`,
}

export const drawDish = ({ background, accent, light }: Palette, dish: keyof typeof DISHES) =>
  drawPicture(
    background,
    `${placeAt(96, 220, drawRect(-90, -90, 180, 180, accent, 4) + repeatShape(8, (index) => strokePath(`M${index * 22 - 77}-88v176`, HIGHLIGHT, 5)), 1, 18)}
    ${strokePath("M348 250V130M339 92v26q9 18 18 0V92M348 92v36", "#C8CCD0", 5)}${drawCircle(48, 52, 32, SHADOW)}${drawCircle(45, 48, 32, light)}${placeAt(
      45,
      48,
      scatterShapes(16, 20, () => HERB),
    )}
    ${drawCircle(206, 158, 114, SHADOW)}${drawCircle(200, 150, 114, "#FFFFFF")}${drawCircle(200, 150, 102, "#F3F1EC")}${placeAt(200, 150, DISHES[dish])}`,
  )

export const drawProductShot = ({ background, primary, accent, light }: Palette, product: Motif) =>
  drawPicture(
    background,
    `${fillPath("M104 240V124a96 96 0 0 1 192 0v116z", HIGHLIGHT)}${placeAt(44, 120, MOTIFS.palm("#00000014", "none"), 2.6, 20)}${drawRect(0, 236, 400, 64, SHADOW)}
    ${drawEllipse(212, 272, 100, 13, SHADOW)}${fillPath("M116 226v40a84 13 0 0 0 168 0v-40z", accent)}${drawEllipse(200, 226, 84, 13, light)}${drawEllipse(206, 226, 52, 6, SHADOW)}
    ${placeAt(200, 146, MOTIFS[product](primary, accent), 1.6)}${drawCircle(326, 254, 19, light)}${drawCircle(78, 266, 11, primary)}`,
  )

export const drawShelf = ({ background, primary, accent, light, dark }: Palette, product: Motif) =>
  drawPicture(
    background,
    `${drawPanel(20, 226, 360, 13, "#B98252", 3)}${[1.05, 1.6, 0.9]
      .map((scale, index) =>
        placeAt(
          84 + index * 118,
          226 - scale * 50,
          MOTIFS[product](pickColor([accent, primary, dark], index), index === 1 ? accent : light),
          scale,
        ),
      )
      .join("")}`,
  )

export const drawCake = ({ background, primary, accent, light }: Palette, tierCount: number) => {
  const tierHeight = 36 + 54 / tierCount
  const drawTier = (index: number) => {
    const dripCount = 9 - index * 2
    const width = dripCount * 20
    return placeAt(
      200 - width / 2,
      240 - (index + 1) * tierHeight,
      `${drawRect(0, 0, width, tierHeight, light, 7)}${drawRect(0, 0, width, 14, primary, 7)}
      ${repeatShape(dripCount, (drip) => drawRect(drip * 20, 2, 20, 20 + ((drip * 7) % 3) * 7, primary, 10) + drawCircle(drip * 20 + 10, tierHeight - 4, 5, accent))}`,
    )
  }
  return drawPicture(
    background,
    `${placeAt(
      200,
      140,
      scatterShapes(46, 250, (index) =>
        drawRect(0, 0, 9, 3.5, pickColor([accent, light], index), 2),
      ),
    )}
    ${drawRect(0, 268, 400, 32, SHADOW)}${fillPath("M186 248h28l22 32h-72z", accent)}${drawRect(88, 240, 224, 10, accent, 5)}${repeatShape(tierCount, drawTier)}
    ${repeatShape(3, (index) => placeAt(174 + index * 26, 230 - tierCount * tierHeight - (index % 2) * 8, MOTIFS.flower(pickColor([accent, light], index), "#F6C945"), 0.34))}`,
  )
}

const SKIRTS = {
  gown: "M-19 0Q-74 60-88 140q88 20 176 0Q74 60 19 0z",
  mermaid: "M-19 0Q-40 36-16 92q-10 30-42 50q58 14 116 0Q26 122 16 92Q40 36 19 0z",
  midi: "M-19 0L-62 96q62 20 124 0L19 0z",
}

export const drawDress = (
  { background, primary, accent, dark }: Palette,
  skirt: keyof typeof SKIRTS,
) =>
  drawPicture(
    background,
    `${fillPath("M88 300V126a112 112 0 0 1 224 0v174z", HIGHLIGHT)}${strokePath("M200 34v248M172 284h56", dark, 5)}
    ${placeAt(
      200,
      122,
      `${fillPath("M-8-80h16q0 12 26 16L26-30h-52l-8-34q26-4 26-16z", "#E9D3B8")}${fillPath("M-31-52q16-12 31 4q15-16 31-4L19 2h-38z", primary)}${fillPath(SKIRTS[skirt], primary)}
      ${strokePath("M-8 12l-6 76M8 12l6 76", SHADOW)}${drawRect(-22, -4, 44, 9, accent, 4)}${placeAt(14, 0, MOTIFS.flower(accent, background), 0.22)}`,
    )}
    ${repeatShape(2, (index) => placeAt(44 + index * 312, 250, drawRect(-14, -20, 28, 40, pickColor([accent, primary], index)) + strokePath("M-18-22h36M-18 22h36", "#B98252", 6)))}`,
  )
