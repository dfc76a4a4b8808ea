import type { ViewStyle } from "react-native"
import tokens from "./tokens.json"

// The values are JSON so that tailwind.config.js, which Node loads directly, shares them.
export const { colors, avatarColors } = tokens

export type ColorName = keyof typeof colors

export const spacing = { gutter: 16, headerHeight: 56 } as const

export const shadows = {
  card: { boxShadow: "0 2px 10px rgba(23, 23, 28, 0.11)" },
  control: { boxShadow: "0 1px 3px rgba(23, 23, 28, 0.14)" },
  bottomBar: { boxShadow: "0 -2px 6px rgba(23, 23, 28, 0.06)" },
} as const satisfies Record<string, ViewStyle>

/** The colour pairs of tags, banners and icon tiles. Each has a contrast of at least 4.5:1. */
export const tones = {
  neutral: { background: "wash", foreground: "ink" },
  brand: { background: "brandTint", foreground: "brand" },
  success: { background: "successTint", foreground: "success" },
  warning: { background: "warningTint", foreground: "warning" },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>

export type Tone = keyof typeof tones
