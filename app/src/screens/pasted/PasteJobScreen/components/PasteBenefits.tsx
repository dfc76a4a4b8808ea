import Route from "lucide-react-native/icons/route"
import ScanText from "lucide-react-native/icons/scan-text"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import IconTile from "#components/IconTile/IconTile.tsx"
import Text from "#components/Text/Text.tsx"

const BENEFITS = [
  { icon: ScanText, labelKey: "benefit_details" },
  { icon: ShieldCheck, labelKey: "benefit_scams" },
  { icon: Route, labelKey: "benefit_private" },
] as const

const PasteBenefits = () => {
  const { t } = useTranslation("pasted")
  return (
    <View className="gap-3 pt-2">
      {BENEFITS.map(({ icon, labelKey }) => (
        <View key={labelKey} className="flex-row items-center gap-3">
          <IconTile icon={icon} size={36} />
          <Text variant="small" className="flex-1">
            {t(labelKey)}
          </Text>
        </View>
      ))}
    </View>
  )
}

export default PasteBenefits
