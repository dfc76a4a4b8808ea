import tokens from "@sekka/app/theme/tokens.json"
import { range } from "es-toolkit"
import {
  createCircle,
  createConstant,
  createFill,
  createGroup,
  createKeyframes,
  createPath,
  createRectangle,
  createStroke,
  createTrim,
  FRAME_COUNT,
  type Point,
} from "./lottie.ts"

export const { brand, brandSoft, highlight, white } = tokens.colors

const CONFETTI_COLORS = [white, highlight, brandSoft]
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5))
const REST_FRAME = FRAME_COUNT - 10

/** Grows from nothing, overshoots and settles. */
export const createPopScale = (frame: number) =>
  createKeyframes([frame, [0, 0]], [frame + 14, [112, 112]], [frame + 26, [100, 100]])

export const drawLine = (svgPath: string, startFrame: number, endFrame: number) =>
  createGroup([createPath(svgPath), createTrim(startFrame, endFrame), createStroke(brand, 5)], {
    // A round cap shows as a dot even while its line has no length.
    opacity: createKeyframes([startFrame, 0], [startFrame + 1, 100]),
  })

export const popDot = (position: Point, frame: number) =>
  createGroup([createCircle(6), createFill(brand)], {
    position: createConstant(position),
    scale: createPopScale(frame),
  })

export const fadeInShape = (svgPath: string, frame: number) =>
  createGroup([createPath(svgPath), createFill(highlight)], {
    opacity: createKeyframes([frame, 0], [frame + 20, 100]),
  })

export const createMedallion = () => [
  createGroup([createCircle(128), createFill(white)], { scale: createPopScale(0) }),
  createGroup([createCircle(160), createFill(white)], {
    scale: createPopScale(6),
    opacity: createConstant(16),
  }),
]

export const createRipples = (count: number) =>
  range(count).map((index) => {
    const frame = 20 + index * 28
    return createGroup([createCircle(160), createStroke(white, 2)], {
      scale: createKeyframes([frame, [80, 80]], [frame + 80, [185, 185]]),
      opacity: createKeyframes([frame, 0], [frame + 4, 70], [frame + 80, 0]),
    })
  })

/** Spreads points evenly around the medallion, as a sunflower does its seeds. */
const scatterPoint = (index: number, count: number): Point => {
  const radius = 112 + 76 * Math.sqrt(index / count)
  const angle = index * GOLDEN_ANGLE
  const verticalScale = Math.sin(angle) > 0 ? 0.72 : 1.12
  return [
    Math.round(radius * Math.cos(angle)),
    Math.round(radius * Math.sin(angle) * verticalScale),
  ]
}

/** Confetti that bursts from behind the medallion, then drifts down to rest. */
export const createConfetti = (count: number, burstFrame: number) =>
  range(count).map((index) => {
    const [x, y] = scatterPoint(index, count)
    const frame = burstFrame + (index % 5) * 3
    const size: Point = [6 + (index % 4) * 2, 6 + (index % 2) * 2]
    return createGroup(
      [createRectangle(size, 2), createFill(CONFETTI_COLORS[index % 3] ?? white)],
      {
        position: createKeyframes([frame, [0, 0]], [frame + 40, [x, y - 26]], [REST_FRAME, [x, y]]),
        rotation: createKeyframes([frame, 0], [REST_FRAME, 300 + index * 17]),
        opacity: createKeyframes([frame, 0], [frame + 4, 100]),
      },
    )
  })

export const createSparkles = (count: number, firstFrame: number) =>
  range(count).map((index) => {
    const radius = 7 + (index % 3) * 4
    const star = `M0 -${radius} L3 -3 L${radius} 0 L3 3 L0 ${radius} L-3 3 L-${radius} 0 L-3 -3 Z`
    return createGroup([createPath(star), createFill(index % 2 === 0 ? highlight : white)], {
      position: createConstant(scatterPoint(index + 0.5, count)),
      scale: createPopScale(firstFrame + index * 4),
      rotation: createKeyframes([firstFrame, -90], [REST_FRAME, 0]),
    })
  })
