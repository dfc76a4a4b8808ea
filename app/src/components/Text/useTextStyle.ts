import { Platform, type TextStyle } from "react-native"
import { useLanguage } from "#hooks/useLanguage.ts"
import { colors, type ColorName } from "#theme/tokens.ts"
import { getFontStyle, type FontWeight, type TextVariant } from "#theme/typography.ts"
import {
  getFontScript,
  getInterfaceTextDirection,
  getUserTextDirection,
} from "#utils/textDirection.ts"

type Alignment = "start" | "center" | "end"

export interface TextStyleOptions {
  variant?: TextVariant
  color?: ColorName
  weight?: FontWeight
  /** Relative to the layout. The default is "start", or for user text its own reading start. */
  align?: Alignment
  /** Marks text written by a person or an ad, which takes its direction from its main script. */
  isUserText?: boolean
}

// Android and iOS mirror "left" and "right" on Text in an RTL layout; browsers do not.
const toTextAlign = (alignment: Alignment, isRtl: boolean): TextStyle["textAlign"] => {
  if (alignment === "center") return "center"
  const isStartRight = isRtl && Platform.OS === "web"
  return (alignment === "start") === isStartRight ? "right" : "left"
}

/** The style that Text gives `text`, for third-party text components such as ParsedText. */
export const useTextStyle = (text: string, options: TextStyleOptions = {}) => {
  const { variant = "body", color = "ink", weight, align, isUserText = false } = options
  const { language, direction, isRtl } = useLanguage()
  const writingDirection = isUserText
    ? getUserTextDirection(text, language)
    : getInterfaceTextDirection(text, language)
  const defaultAlignment = isUserText && writingDirection !== direction ? "end" : "start"

  return {
    // Arabic metrics would push digits and bullets off centre, so text without letters is Latin.
    ...getFontStyle(variant, getFontScript(text, "en"), weight),
    color: colors[color],
    textAlign: toTextAlign(align ?? defaultAlignment, isRtl),
    writingDirection,
  }
}
