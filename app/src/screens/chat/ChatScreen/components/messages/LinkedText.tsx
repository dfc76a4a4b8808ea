import { escapeRegExp } from "es-toolkit"
import { Platform, StyleSheet } from "react-native"
import ParsedText from "react-native-parsed-text"
import { useTextStyle } from "#components/Text/useTextStyle.ts"
import { useOpenLink } from "#hooks/useOpenLink.ts"
import {
  findOpenableContacts,
  formatInlineContact,
  getWebUrl,
} from "#services/chat/contactLinks.ts"
import type { ColorName } from "#theme/tokens.ts"
import { MAX_FONT_SCALE } from "#theme/typography.ts"
import { getDirectionMark } from "#utils/textDirection.ts"

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } })

const LINK_PROPS = {
  role: "link",
  style: styles.link,
  renderText: formatInlineContact,
} as const

interface LinkedTextProps {
  text: string
  color: ColorName
}

/** Message text whose numbers, addresses and links can be tapped. */
const LinkedText = ({ text, color }: LinkedTextProps) => {
  const openLink = useOpenLink()
  const textStyle = useTextStyle(text, { color, isUserText: true })
  const contactPatterns = findOpenableContacts(text).map(({ quote, url }) => ({
    ...LINK_PROPS,
    pattern: new RegExp(escapeRegExp(quote)),
    onPress: () => openLink(url),
  }))
  const directionMark =
    Platform.OS === "android" ? getDirectionMark(text, textStyle.writingDirection) : ""

  return (
    <ParsedText
      selectable
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={textStyle}
      parse={[
        { ...LINK_PROPS, type: "url", onPress: (link) => openLink(getWebUrl(link)) },
        ...contactPatterns,
      ]}
    >
      {directionMark + text}
    </ParsedText>
  )
}

export default LinkedText
