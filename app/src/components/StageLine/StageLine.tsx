import { STAGES, type Stage } from "@sekka/contract"
import clsx from "clsx"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { colors } from "#theme/tokens.ts"

const PALETTES = {
  light: {
    reached: colors.brand,
    upcoming: colors.hairline,
    background: colors.white,
    currentLabel: "ink",
    label: "muted",
  },
  inverse: {
    reached: colors.white,
    upcoming: colors.brandSoft,
    background: colors.brand,
    currentLabel: "white",
    label: "white",
  },
} as const

interface StageLineProps {
  stage: Stage
  /** White on the brand colour. */
  isInverse?: boolean
  className?: string
}

/** A job's five stages, drawn as a metro line with stations. */
const StageLine = ({ stage, isInverse = false, className }: StageLineProps) => {
  const { t } = useTranslation()
  const { language } = useLanguage()
  const palette = PALETTES[isInverse ? "inverse" : "light"]
  const currentIndex = STAGES.indexOf(stage)

  /** The colour of the connector that leads into the marker at `index`. */
  const getConnectorColor = (index: number) => {
    if (index === 0 || index === STAGES.length) return colors.transparent
    return index <= currentIndex ? palette.reached : palette.upcoming
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("stage_progress", {
        position: currentIndex + 1,
        total: STAGES.length,
        stage: t(`stage_${stage}`),
      })}
      className={clsx("flex-row", className)}
    >
      {STAGES.map((markerStage, index) => {
        const isCurrent = index === currentIndex
        const hasLongLabel = language === "en" && markerStage === "interview"
        return (
          <View key={markerStage} className={clsx("gap-1", hasLongLabel ? "flex-[1.2]" : "flex-1")}>
            <View className="h-[18px] flex-row items-center">
              <View
                className="-me-px h-1 flex-1"
                style={{ backgroundColor: getConnectorColor(index) }}
              />
              <View
                className={clsx(
                  "z-10 rounded-full",
                  isCurrent ? "h-[18px] w-[18px] border-4" : "h-3 w-3 border-[3px]",
                )}
                style={{
                  borderColor: index <= currentIndex ? palette.reached : palette.upcoming,
                  backgroundColor: index < currentIndex ? palette.reached : palette.background,
                }}
              />
              <View
                className="-ms-px h-1 flex-1"
                style={{ backgroundColor: getConnectorColor(index + 1) }}
              />
            </View>
            {/* On a narrow phone a label is wider than its marker's column. */}
            <View className="-mx-3">
              <Text
                variant="caption"
                weight={isCurrent ? "semibold" : "regular"}
                color={isCurrent ? palette.currentLabel : palette.label}
                align="center"
                allowFontScaling={false}
              >
                {t(`stage_${markerStage}`)}
              </Text>
            </View>
          </View>
        )
      })}
    </View>
  )
}

export default StageLine
