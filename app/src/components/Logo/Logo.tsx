import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Svg, { Circle, Path, Rect } from "react-native-svg"
import Text from "#components/Text/Text.tsx"
import { colors } from "#theme/tokens.ts"

interface LogoProps {
  size?: number
  hasWordmark?: boolean
}

const Logo = ({ size = 30, hasWordmark = false }: LogoProps) => {
  const { t } = useTranslation()
  return (
    <View accessible role="img" aria-label={t("app_name")} className="flex-row items-center gap-2">
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={13} fill={colors.brand} />
        <Path
          d="M13 35h15a5.5 5.5 0 0 0 0-11h-8a5.5 5.5 0 0 1 0-11h13"
          fill="none"
          stroke={colors.white}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle cx={13} cy={35} r={4} fill={colors.white} />
        <Circle cx={35} cy={13} r={4} fill={colors.brand} stroke={colors.white} strokeWidth={3} />
      </Svg>
      {hasWordmark && (
        <Text
          variant="title"
          allowFontScaling={false}
          style={{ fontSize: size * 0.67, lineHeight: size * 1.2 }}
        >
          {t("app_name")}
        </Text>
      )}
    </View>
  )
}

export default Logo
