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
  SHADOW,
  strokePath,
  type Palette,
} from "./canvas.ts"
import { MOTIFS } from "./motifs.ts"

const WOOD = "#B98252"
const DARK_WOOD = "#7C4F2C"
const STEEL = "#9AA5AE"
const PORCELAIN = "#FFFFFF"
const LAMPLIGHT = "#FFE7A3"

const PLANT = `${repeatShape(5, (index) => placeAt(0, -26, fillPath("M0 0q-16-34 0-68q16 34 0 68z", pickColor(["#3F7D52", "#62A06F"], index)), 1, index * 20 - 40))}
  ${fillPath("M-17-30h34L12 0h-24z", "#C9714A")}`

const drawPendant = (x: number, length: number, color: string) =>
  placeAt(
    x,
    length,
    `${fillPath("M-20 20h40l34 96H-54z", "#FFE7A326")}${strokePath(`M0 0V${-length}`, color)}${drawCircle(0, 21, 8, LAMPLIGHT)}${fillPath("M-23 21a23 23 0 0 1 46 0z", color)}`,
  )

const drawSofa = ({ primary, accent, light }: Palette) =>
  `${drawEllipse(200, 268, 140, 16, light)}${strokePath("M124 240v16M276 240v16", DARK_WOOD, 6)}${drawRect(112, 160, 176, 64, primary, 18)}
  ${drawRect(96, 192, 208, 52, primary, 16)}${drawRect(120, 206, 160, 16, SHADOW, 6)}
  ${placeAt(146, 190, drawRect(-18, -18, 36, 36, accent, 7), 1, -10)}${placeAt(254, 190, drawRect(-18, -18, 36, 36, accent, 7), 1, 12)}${placeAt(350, 252, PLANT)}`

const drawTiles = (color: string) =>
  repeatShape(10, (index) => strokePath(`M${index * 40} 0v240M0 ${index * 26.6}h400`, color, 1.2))

/** What stands in a room whose floor begins at y = 240. */
const FURNISHINGS = {
  livingRoom: (
    palette,
  ) => `${drawPanel(138, 52, 62, 82, palette.light, 2)}${placeAt(169, 93, MOTIFS.arch(palette.dark, palette.accent), 0.46)}
    ${drawPanel(212, 70, 52, 64, palette.light, 2)}${placeAt(238, 101, MOTIFS.leaf(palette.accent, palette.light), 0.4)}
    ${strokePath("M54 252V120M38 253h32", palette.dark, 4)}${fillPath("M36 84h36l12 42H24z", LAMPLIGHT)}${drawSofa(palette)}`,
  bedroom: ({
    primary,
    accent,
    light,
  }) => `${repeatShape(13, (index) => drawRect(104 + index * 15, 0, 11, 240, WOOD))}
    ${drawRect(108, 130, 184, 80, primary, 16)}${drawRect(126, 160, 68, 34, light, 11)}${drawRect(206, 160, 68, 34, light, 11)}
    ${fillPath("M110 188h180l22 60v20H88v-20z", PORCELAIN)}${fillPath("M100 216h200l12 32v24H88v-24z", accent)}
    ${repeatShape(2, (index) => drawPendant(50 + index * 300, 92, primary) + drawPanel(24 + index * 300, 204, 52, 44, DARK_WOOD) + drawCircle(50 + index * 300, 222, 3, LAMPLIGHT))}`,
  kitchen: ({ primary, accent, light, dark }) => `${drawTiles(HIGHLIGHT)}
    ${repeatShape(3, (index) => drawPanel(28 + index * 56, 34, 53, 74, light, 3) + strokePath(`M${46 + index * 56} 98h17`, dark))}
    ${fillPath("M236 0h28v62l28 30h-84l28-30z", STEEL)}${drawRect(228, 146, 44, 24, accent, 5)}${strokePath("M224 146h52M246 140h8", dark, 4)}
    ${strokePath("M96 170v-28a11 11 0 0 1 22 0", STEEL, 5)}${drawRect(22, 170, 284, 10, WOOD, 2)}
    ${repeatShape(5, (index) => drawRect(26 + index * 56, 181, 53, 70, primary, 3) + strokePath(`M${43 + index * 56} 193h19`, accent, 3))}
    ${drawPanel(314, 62, 68, 190, "#DDE2E6", 7)}${strokePath("M315 130h66M325 98v20M325 144v32", STEEL, 3)}`,
  bathroom: ({
    primary,
    accent,
    dark,
  }) => `${drawTiles(HIGHLIGHT)}${drawCircle(98, 84, 44, accent)}${drawCircle(98, 84, 39, "#E5F3F8")}${strokePath("M80 88l26-26M92 98l18-18", PORCELAIN, 4)}
    ${strokePath("M98 160v-18h12", dark, 4)}${fillPath("M62 158h72q-4 22-24 22H86q-20 0-24-22z", PORCELAIN)}${drawPanel(44, 180, 108, 52, WOOD, 4)}${strokePath("M84 204h28", DARK_WOOD, 3)}
    ${strokePath("M346 184V52q0-14-16-14h-22v12", primary, 5)}${fillPath("M286 62a22 14 0 0 1 44 0z", primary)}${repeatShape(5, (index) => strokePath(`M${292 + index * 8} 72l${index * 4 - 8} 64`, "#8CCBE8"))}
    ${strokePath("M222 244l-5 14M338 244l5 14", accent, 7)}${fillPath("M190 190h180q0 58-48 58h-84q-48 0-48-58z", PORCELAIN)}${drawRect(184, 182, 192, 11, "#E8EDF0", 5)}`,
  waterHeater: ({
    accent,
    dark,
  }) => `${drawTiles(HIGHLIGHT)}${strokePath("M122 170v44H0", "#D9534A", 9)}${strokePath("M158 170v44h242M302 214v-96", "#3E8ED0", 9)}
    ${drawPanel(90, 26, 100, 152, PORCELAIN, 34)}${drawCircle(140, 84, 19, dark)}${drawCircle(140, 84, 15, PORCELAIN)}${strokePath("M140 84l8-8", "#D9534A", 3)}${drawRect(124, 134, 32, 9, accent, 4)}
    ${repeatShape(3, (index) => drawPanel(251 + index * 36, 112, 30, 72, pickColor(["#BFE2F5", PORCELAIN, PORCELAIN], index), 12))}${drawRect(244, 100, 116, 20, dark, 5)}
    ${repeatShape(2, (index) => placeAt(58 + index * 158, 214, drawRect(-11, -9, 22, 18, "#D5A845", 3) + strokePath("M0-9v-9h18", "#D9534A", 5)))}`,
  diningRoom: ({
    primary,
    accent,
    light,
  }) => `${repeatShape(3, (index) => drawPendant(130 + index * 70, 44 + (index % 2) * 22, accent))}
    ${strokePath("M62 150l8 62h42v48M70 212l-6 48M338 150l-8 62h-42v48M330 212l6 48", primary, 8)}
    ${strokePath("M140 190l-12 72M260 190l12 72", DARK_WOOD, 9)}${drawRect(104, 180, 192, 13, WOOD, 5)}${placeAt(200, 160, MOTIFS.vase(light, accent), 0.4)}`,
  wardrobe: ({ accent, light }) => `${drawPanel(72, 30, 216, 222, DARK_WOOD, 5)}
    ${repeatShape(3, (index) =>
      placeAt(
        79 + index * 68,
        38,
        `${drawRect(0, 0, 66, 164, WOOD, 2)}${fillPath("M11 152V36a22 22 0 0 1 44 0v116z", index === 1 ? "#DCEBF0" : "#E3C08F")}
      ${drawCircle(60, 92, 2.6, light)}${drawRect(0, 168, 66, 38, WOOD, 2)}${strokePath("M23 186h20", light, 3)}`,
      ),
    )}
    ${placeAt(340, 254, PLANT, 1.2)}${drawEllipse(180, 278, 110, 11, accent)}`,
  airConditioner: (
    palette,
  ) => `${drawPanel(112, 30, 176, 56, PORCELAIN, 12)}${drawRect(124, 71, 152, 7, STEEL, 3)}${drawCircle(268, 48, 3.5, "#43C37B")}
    ${repeatShape(5, (index) => strokePath(`M${144 + index * 28} 98q-9 12 0 22t0 22`, "#6DBDE8", 3.5))}${drawSofa(palette)}`,
  compressor: ({
    dark,
  }) => `${strokePath("M310 150h34V0", "#C9824A", 7)}${strokePath("M310 172h52V0", dark, 9)}${strokePath("M110 214v30M270 214v30", dark, 9)}
    ${drawPanel(64, 62, 250, 156, PORCELAIN, 12)}${drawCircle(152, 140, 62, dark)}${placeAt(152, 140, repeatAround(5, fillPath("M0 0q-34-28-4-54q26 16 4 54z", STEEL)))}
    ${drawCircle(152, 140, 10, PORCELAIN)}${repeatShape(8, (index) => strokePath(`M238 ${92 + index * 14}h54`, STEEL, 4))}`,
  breakerPanel: ({
    accent,
    dark,
  }) => `${repeatShape(6, (index) => strokePath(`M${150 + index * 20} 50V${30 - Math.min(index, 5 - index) * 10}H${index < 3 ? 0 : 400}`, pickColor(["#D9534A", "#3E8ED0", "#E9C23B"], index), 4))}
    ${drawPanel(96, 46, 208, 182, "#EEF1F3", 10)}
    ${repeatShape(14, (index) =>
      placeAt(
        113 + (index % 7) * 25,
        68 + Math.floor(index / 7) * 78,
        `${drawPanel(0, 0, 22, 58, PORCELAIN, 3)}${drawRect(5, 18, 12, 26, STEEL, 2)}
      ${drawRect(5, 18, 12, 13, index % 7 === 0 ? accent : dark, 2)}${drawCircle(11, 9, 2.4, "#43C37B")}`,
      ),
    )}`,
  paintedWall: ({
    primary,
    accent,
    light,
    dark,
  }) => `${fillPath("M60 240V120a76 76 0 0 1 152 0v120z", primary)}${drawCircle(212, 96, 44, accent)}
    ${strokePath("M276 256l32-160 32 160M284 220h48M292 184h32M299 148h18", WOOD, 6)}
    ${fillPath("M112 222h48l-5 44h-38z", light)}${drawEllipse(136, 222, 24, 6, accent)}${strokePath("M206 264v-44h26v-18", dark, 4)}${drawRect(180, 192, 54, 19, accent, 7)}`,
} satisfies Record<string, (palette: Palette) => string>

export const drawRoom = (palette: Palette, furnishing: keyof typeof FURNISHINGS) =>
  drawPicture(
    palette.background,
    `${drawRect(0, 240, 400, 60, "#D8B68C")}${drawRect(0, 235, 400, 6, palette.light)}
    ${repeatShape(9, (index) => strokePath(`M${index * 50} 242l${index * 12 - 48} 58`, "#00000012", 1.5))}${FURNISHINGS[furnishing](palette)}`,
  )
