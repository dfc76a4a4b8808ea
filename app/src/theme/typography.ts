import type { Language } from "@sekka/contract"

/** One family per weight, by PostScript name, which Android, iOS and the web all resolve. */
export const fontFamilies = {
  en: {
    regular: "Montserrat-Regular",
    medium: "Montserrat-Medium",
    semibold: "Montserrat-SemiBold",
    bold: "Montserrat-Bold",
  },
  ar: {
    regular: "Alexandria-Regular",
    medium: "Alexandria-Medium",
    semibold: "Alexandria-SemiBold",
    bold: "Alexandria-Bold",
  },
} as const

export type FontWeight = keyof typeof fontFamilies.en

const textVariants = {
  display: { fontSize: 28, weight: "bold" },
  title: { fontSize: 22, weight: "bold" },
  header: { fontSize: 17, weight: "semibold" },
  cardTitle: { fontSize: 15, weight: "semibold" },
  label: { fontSize: 14, weight: "semibold" },
  body: { fontSize: 14, weight: "regular" },
  small: { fontSize: 13, weight: "regular" },
  caption: { fontSize: 12, weight: "regular" },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>

export type TextVariant = keyof typeof textVariants

export const MAX_FONT_SCALE = 1.6

const LINE_HEIGHT_RATIO = 1.5
const ARABIC_BODY_LINE_HEIGHT_RATIO = 1.7
/** The line height at which Alexandria's deepest marks, the dots under ي, fit inside the line. */
export const ARABIC_UNCLIPPED_RATIO = 1.9

/** Returns the font style of `variant` for text in `script`. */
export const getFontStyle = (
  variant: TextVariant,
  script: Language,
  weight: FontWeight = textVariants[variant].weight,
) => {
  const { fontSize } = textVariants[variant]

  const isArabicBody = script === "ar" && (variant === "body" || variant === "small")
  const ratio = isArabicBody ? ARABIC_BODY_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIO
  return {
    fontFamily: fontFamilies[script][weight],
    fontSize,
    lineHeight: Math.round(fontSize * ratio),
    ...(script === "ar" && {
      paddingBottom: Math.ceil((fontSize * (ARABIC_UNCLIPPED_RATIO - ratio)) / 2),
    }),
  }
}
