import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import { use, type ComponentType, type Ref } from "react"
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native"
import { SheetContext } from "#components/Sheet/SheetContext.ts"
import { useLanguage } from "#hooks/useLanguage.ts"
import { colors } from "#theme/tokens.ts"
import { ARABIC_UNCLIPPED_RATIO, getFontStyle, MAX_FONT_SCALE } from "#theme/typography.ts"
import { getFontScript, getUserTextDirection } from "#utils/textDirection.ts"

export interface InputProps extends Omit<TextInputProps, "className"> {
  ref?: Ref<TextInput>
  /** Keeps phone numbers, codes, e-mail addresses and links left to right in Arabic. */
  isLeftToRight?: boolean
}

// The sheet's input lifts the sheet above the keyboard. It calls a native-only API on blur.
const SheetTextInput = (
  Platform.OS === "web" ? TextInput : BottomSheetTextInput
) as ComponentType<InputProps>

const styles = StyleSheet.create({
  // The surrounding field draws the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
})

/** A borderless text input whose font and direction follow what is typed. */
const Input = ({ isLeftToRight = false, style, ...props }: InputProps) => {
  const { language } = useLanguage()
  const Component = use(SheetContext) ? SheetTextInput : TextInput
  const text = props.value ?? ""
  const writingDirection = isLeftToRight ? "ltr" : getUserTextDirection(text, language)
  const { fontFamily, fontSize, lineHeight } = getFontStyle(
    "body",
    getFontScript(text || (props.placeholder ?? ""), language),
  )

  return (
    <Component
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      {...props}
      style={[
        styles.input,
        { fontFamily, fontSize },
        // On iOS a line height pushes the text of a single-line input off centre.
        Platform.OS !== "ios" && { lineHeight: Math.ceil(fontSize * ARABIC_UNCLIPPED_RATIO) },
        props.multiline && { lineHeight, verticalAlign: "top" },
        { writingDirection, textAlign: writingDirection === "rtl" ? "right" : "left" },
        style,
      ]}
    />
  )
}

export default Input
