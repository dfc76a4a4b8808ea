import type { MilestoneStage } from "@sekka/contract"
import {
  createConfetti,
  createMedallion,
  createPopScale,
  createRipples,
  createSparkles,
  drawLine,
  fadeInShape,
  popDot,
} from "./effects.ts"
import { createConstant, createGroup, createKeyframes } from "./lottie.ts"

const CONE = "M-13 -10 L-29 29 L10 13 C4 2 -2 -4 -13 -10 Z"

const partyPopper = [
  createGroup([drawLine(CONE, 10, 34), fadeInShape(CONE, 26)], {
    position: createKeyframes([32, [0, 0]], [38, [-5, 5]], [54, [0, 0]]),
  }),
  drawLine("M-2 -14 C5 -19 -3 -24 3 -31", 38, 58),
  drawLine("M7 -7 C9 -17 20 -11 20 -20 C20 -25 25 -26 28 -28", 40, 64),
  drawLine("M14 3 C19 -4 24 4 31 -2", 42, 62),
  popDot([-19, -24], 50),
  popDot([14, -31], 54),
  popDot([32, -15], 58),
  popDot([25, 19], 62),
]

const QUESTION =
  "M-32 10 L-32 -22 C-32 -27 -29 -30 -24 -30 L8 -30 C13 -30 16 -27 16 -22 L16 -8 C16 -3 13 0 8 0 L-21 0 Z"
const ANSWER =
  "M0 0 L0 -22 C0 -26 -3 -28 -7 -28 L-31 -28 C-35 -28 -38 -26 -38 -22 L-38 -14 C-38 -10 -35 -8 -31 -8 L-9 -8 Z"

const conversation = [
  drawLine(QUESTION, 10, 44),
  popDot([-19, -15], 40),
  popDot([-8, -15], 48),
  popDot([3, -15], 56),
  createGroup([drawLine(ANSWER, 60, 62), fadeInShape(ANSWER, 50)], {
    position: createConstant([32, 38]),
    scale: createPopScale(70),
  }),
]

const LETTER = "M-19 7 L-19 -31 L19 -31 L19 7 L0 17 Z"

const offerLetter = [
  drawLine("M-31 1 L0 17 L31 1 L31 26 C31 29 29 31 26 31 L-26 31 C-29 31 -31 29 -31 26 Z", 10, 42),
  drawLine("M-8 -11 L-2 -5 L9 -17", 70, 88),
  createGroup([drawLine(LETTER, 38, 40), fadeInShape(LETTER, 24)], {
    anchor: createConstant([0, 17]),
    position: createConstant([0, 17]),
    scale: createPopScale(42),
  }),
]

const FLAG = "M0 0 L27 10 L0 20 Z"

const lastStation = [
  createGroup([popDot([0, 0], 8)], {
    position: createConstant([-30, 30]),
    scale: createConstant([210, 210]),
  }),
  drawLine("M-30 30 L4 30 C16 30 16 14 4 14 L-14 14 C-26 14 -26 -2 -14 -2 L10 -2 L10 -36", 12, 64),
  createGroup([drawLine(FLAG, 46, 48), fadeInShape(FLAG, 30)], {
    position: createConstant([10, -36]),
    scale: createPopScale(50),
  }),
]

export const CELEBRATIONS: Record<MilestoneStage, object[]> = {
  applied: [...partyPopper, ...createMedallion(), ...createConfetti(40, 36)],
  interview: [
    ...conversation,
    ...createMedallion(),
    ...createRipples(4),
    ...createConfetti(22, 72),
  ],
  offer: [...offerLetter, ...createMedallion(), ...createRipples(1), ...createSparkles(22, 50)],
  hired: [
    ...lastStation,
    ...createMedallion(),
    ...createRipples(3),
    ...createSparkles(10, 70),
    ...createConfetti(56, 54),
  ],
}
