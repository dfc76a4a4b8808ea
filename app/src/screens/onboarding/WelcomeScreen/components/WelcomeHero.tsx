import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type LayoutRectangle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { MIRRORED_STYLE } from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import HeroDrawing, { HERO_SIZE, HERO_STATIONS } from "./HeroDrawing.tsx"

const LABEL_WIDTH = 160
const LABEL_OFFSET = 18

/** Positions a label under a station of the drawing, which is scaled to fit `frame` and centred. */
const getLabelStyle = (frame: LayoutRectangle, x: number, y: number) => {
  const scale = Math.min(frame.width / HERO_SIZE.width, frame.height / HERO_SIZE.height)
  return {
    width: LABEL_WIDTH,
    start: (frame.width - LABEL_WIDTH) / 2 + (x - HERO_SIZE.width / 2) * scale,
    top: frame.height / 2 + (y + LABEL_OFFSET - HERO_SIZE.height / 2) * scale,
  }
}

const WelcomeHero = () => {
  const { t } = useTranslation("onboarding")
  const { isRtl } = useLanguage()
  const insets = useSafeAreaInsets()
  const [frame, setFrame] = useState<LayoutRectangle | null>(null)

  return (
    <View
      className="-mx-4 -mt-2 grow overflow-hidden rounded-b-[32px] bg-brand"
      style={{ paddingTop: insets.top }}
    >
      <View
        className="my-2 min-h-[240px] grow"
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
      >
        <View aria-hidden className="absolute inset-0" style={isRtl ? MIRRORED_STYLE : undefined}>
          <HeroDrawing />
        </View>
        {frame &&
          HERO_STATIONS.map(({ labelKey, x, y }) => (
            <View key={labelKey} className="absolute" style={getLabelStyle(frame, x, y)}>
              <Text variant="label" color="white" align="center" allowFontScaling={false}>
                {t(labelKey)}
              </Text>
            </View>
          ))}
      </View>
    </View>
  )
}

export default WelcomeHero
