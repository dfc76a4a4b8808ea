// The few parts of the Lottie format that the celebrations use: https://lottie.github.io/lottie-spec/

export type Point = [x: number, y: number]
type Value = number | number[]
type Keyframe = [frame: number, value: Value]

export const CANVAS_SIZE = 400
export const FRAME_COUNT = 200

const EASE_OUT = { o: { x: [0.2], y: [0.6] }, i: { x: [0.4], y: [1] } }

export const createConstant = (value: unknown) => ({ a: 0, k: value })

export const createKeyframes = (...keyframes: Keyframe[]) => ({
  a: 1,
  k: keyframes.map(([frame, value]) => ({ t: frame, s: [value].flat(), ...EASE_OUT })),
})

type Property = ReturnType<typeof createConstant>

interface Transform {
  position?: Property
  anchor?: Property
  scale?: Property
  rotation?: Property
  opacity?: Property
}

const createTransform = ({ position, anchor, scale, rotation, opacity }: Transform) => ({
  p: position ?? createConstant([0, 0]),
  a: anchor ?? createConstant([0, 0]),
  s: scale ?? createConstant([100, 100]),
  r: rotation ?? createConstant(0),
  o: opacity ?? createConstant(100),
})

const toColor = (hex: string) =>
  createConstant([
    ...[1, 3, 5].map((index) =>
      Number((parseInt(hex.slice(index, index + 2), 16) / 255).toFixed(3)),
    ),
    1,
  ])

export const createFill = (color: string) => ({
  ty: "fl",
  c: toColor(color),
  o: createConstant(100),
})

export const createStroke = (color: string, width: number) => ({
  ty: "st",
  c: toColor(color),
  o: createConstant(100),
  w: createConstant(width),
  lc: 2,
  lj: 2,
})

export const createCircle = (diameter: number) => ({
  ty: "el",
  p: createConstant([0, 0]),
  s: createConstant([diameter, diameter]),
})

export const createRectangle = (size: Point, radius: number) => ({
  ty: "rc",
  p: createConstant([0, 0]),
  s: createConstant(size),
  r: createConstant(radius),
})

/** Converts one SVG subpath, written with absolute M, L and C commands and an optional Z. */
export const createPath = (svgPath: string) => {
  const vertices: Point[] = []
  const inTangents: Point[] = []
  const outTangents: Point[] = []
  for (const [, numbers = ""] of svgPath.matchAll(/[MLC]([^MLCZ]+)/g)) {
    const values = numbers.trim().split(" ").map(Number)
    const [x = 0, y = 0] = values.slice(-2)
    const [previousX, previousY] = vertices.at(-1) ?? [x, y]
    const [outX = previousX, outY = previousY, inX = x, inY = y] = values.slice(0, -2)
    if (vertices.length > 0) outTangents.push([outX - previousX, outY - previousY])
    inTangents.push([inX - x, inY - y])
    vertices.push([x, y])
  }
  return {
    ty: "sh",
    ks: createConstant({
      c: svgPath.endsWith("Z"),
      v: vertices,
      i: inTangents,
      o: [...outTangents, [0, 0]],
    }),
  }
}

/** Draws the paths before it from start to end between two frames. */
export const createTrim = (startFrame: number, endFrame: number) => ({
  ty: "tm",
  s: createConstant(0),
  e: createKeyframes([startFrame, 0], [endFrame, 100]),
  o: createConstant(0),
  m: 1,
})

export const createGroup = (shapes: object[], transform: Transform = {}) => ({
  ty: "gr",
  it: [...shapes, { ty: "tr", ...createTransform(transform) }],
})

/** Earlier groups are drawn on top, around an origin at `center`. */
export const createAnimation = (name: string, center: Point, groups: object[]) => {
  const timing = { ip: 0, op: FRAME_COUNT }
  const layer = {
    ty: 4,
    ind: 1,
    nm: name,
    st: 0,
    sr: 1,
    ...timing,
    ks: createTransform({ position: createConstant(center) }),
    shapes: groups,
  }
  return {
    v: "5.7.0",
    nm: name,
    fr: 60,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    ...timing,
    assets: [],
    layers: [layer],
  }
}
