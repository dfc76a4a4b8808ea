import { Children, isValidElement, type PropsWithChildren, type ReactNode } from "react"
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from "react-native"
import { MAX_FONT_SCALE } from "#theme/typography.ts"
import { getDirectionMark } from "#utils/textDirection.ts"
import { useTextStyle, type TextStyleOptions } from "./useTextStyle.ts"

export type TextProps = NativeTextProps & TextStyleOptions

const extractText = (node: ReactNode): string => {
  if (typeof node === "string") return node
  if (isValidElement<PropsWithChildren>(node)) return extractText(node.props.children)
  return Array.isArray(node) ? Children.toArray(node).map(extractText).join("") : ""
}

const Text = ({
  variant,
  color,
  weight,
  align,
  isUserText,
  style,
  children,
  ...props
}: TextProps) => {
  const text = extractText(children)
  const textStyle = useTextStyle(text, { variant, color, weight, align, isUserText })

  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} style={[textStyle, style]}>
      {/* Android ignores writingDirection and goes by the first letter. */}
      {Platform.OS === "android" && getDirectionMark(text, textStyle.writingDirection)}
      {children}
    </NativeText>
  )
}

export default Text
