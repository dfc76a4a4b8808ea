import { GOVERNORATE_NAMES, type Job } from "@sekka/contract"
import { compact, uniq } from "es-toolkit"
import Banknote from "lucide-react-native/icons/banknote"
import Building from "lucide-react-native/icons/building"
import MapPin from "lucide-react-native/icons/map-pin"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useLanguage } from "#hooks/useLanguage.ts"

/** Shows every field that was looked for, so that a missing one is as easy to spot as a wrong one. */
const PastedJobFacts = ({ job }: { job: Job }) => {
  const { t } = useTranslation("pasted")
  const { language } = useLanguage()
  const { formatPay } = useFormatters()
  const placeNames = [
    job.town?.[language],
    job.city && GOVERNORATE_NAMES[job.city][language],
    job.remote && t("remote"),
  ]
  const facts = [
    { icon: Building, label: t("company"), value: job.company },
    { icon: MapPin, label: t("place"), value: uniq(compact(placeNames)).join(" · ") },
    { icon: Banknote, label: t("pay"), value: formatPay(job) },
  ]

  return (
    <View className="gap-2.5 rounded-tile bg-wash p-3">
      {facts.map(({ icon, label, value }) => (
        <View key={label} className="flex-row items-center gap-3">
          <Icon icon={icon} size={18} color={value ? "brand" : "muted"} />
          <View className="flex-1">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            {value ? (
              <Text variant="label" isUserText align="start">
                {value}
              </Text>
            ) : (
              <Text variant="small" color="muted">
                {t("not_stated")}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  )
}

export default PastedJobFacts
