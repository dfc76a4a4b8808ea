import type { ScamSign } from "@sekka/contract"
import ShieldAlert from "lucide-react-native/icons/shield-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"

interface ScamWarningProps {
  signs: ScamSign[]
}

const ScamWarning = ({ signs }: ScamWarningProps) => {
  const { t } = useTranslation("pasted")
  if (signs.length === 0) return null

  return (
    <View role="alert" className="gap-3 rounded-bubble bg-warning-tint p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon icon={ShieldAlert} size={22} color="warning" />
        <Text variant="cardTitle" color="warning" className="flex-1">
          {t("scam_title")}
        </Text>
      </View>
      {signs.map(({ kind, quote }) => (
        <View key={kind} className="gap-1 rounded-control bg-white p-3">
          <Text variant="label">{t(`scam_${kind}`)}</Text>
          <Text variant="small" color="muted" isUserText>
            {t("scam_quote", { quote })}
          </Text>
        </View>
      ))}
      <Text variant="small">{t("scam_advice")}</Text>
    </View>
  )
}

export default ScamWarning
