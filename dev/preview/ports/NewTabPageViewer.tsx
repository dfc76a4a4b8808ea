import Button from "@sekka/app/components/Button/Button.tsx"
import Text from "@sekka/app/components/Text/Text.tsx"
import { useLanguage } from "@sekka/app/hooks/useLanguage.ts"
import type { PageViewerProps } from "@sekka/app/ports/AppPorts.ts"
import { colors, spacing } from "@sekka/app/theme/tokens.ts"
import { useEffect } from "react"
import { StyleSheet, View } from "react-native"
import { resolveSamplePageUrl } from "../resolveSamplePageUrl.ts"
import { API_URL } from "../apiUrl.ts"

const MESSAGE = { en: "The page is open in a new tab", ar: "الصفحة اتفتحت في تاب جديدة" }
const BACK_LABEL = { en: "Back to Sekka", ar: "نرجع لسِكّة" }

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: "center",
    gap: spacing.gutter,
    padding: spacing.gutter,
    backgroundColor: colors.white,
  },
})

/** Stands in for the WebView. The person is back when this tab is shown again, or when they say so. */
const NewTabPageViewer = ({ url, onClose }: PageViewerProps) => {
  const { language } = useLanguage()

  useEffect(() => {
    window.open(resolveSamplePageUrl(url, API_URL), "_blank", "noopener,noreferrer")
  }, [url])

  useEffect(() => {
    const handleVisibilityChange = () => {
      if (!document.hidden) onClose()
    }
    document.addEventListener("visibilitychange", handleVisibilityChange)
    return () => document.removeEventListener("visibilitychange", handleVisibilityChange)
  }, [onClose])

  return (
    <View style={styles.overlay}>
      <Text variant="header" align="center">
        {MESSAGE[language]}
      </Text>
      <Button testID="close-page-viewer" label={BACK_LABEL[language]} onPress={onClose} />
    </View>
  )
}

export default NewTabPageViewer
