import { GOVERNORATE_NAMES, type Job } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Avatar from "#components/Avatar/Avatar.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"

const TrackedJobHeading = ({ job }: { job: Job }) => {
  const { t } = useTranslation()
  const { language } = useLanguage()
  const place = job.town ?? (job.city && GOVERNORATE_NAMES[job.city])
  const workplace = job.remote ? [t("remote")] : [place?.[language], t("on_site")]

  return (
    <View className="flex-row gap-3">
      <Avatar name={job.company ?? job.title} shape="square" />
      <View className="flex-1">
        <Text variant="cardTitle" isUserText align="start" numberOfLines={2}>
          {job.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {[job.company, ...workplace].filter(Boolean).join(" · ")}
        </Text>
      </View>
    </View>
  )
}

export default TrackedJobHeading
