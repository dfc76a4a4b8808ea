import { formatNumber } from "@sekka/contract"
import { secondsInDay, secondsInHour, secondsInMinute } from "date-fns/constants"
import type { TFunction } from "i18next"
import Sprout from "lucide-react-native/icons/sprout"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Card from "#components/Card/Card.tsx"
import Text from "#components/Text/Text.tsx"
import type { ProfileDetails } from "#services/freelancers/profileForm.ts"

const formatReplyTime = (t: TFunction<"freelancers">, seconds: number) => {
  if (seconds >= secondsInDay) return t("day_count", { count: Math.round(seconds / secondsInDay) })
  if (seconds >= secondsInHour)
    return t("hour_count", { count: Math.round(seconds / secondsInHour) })
  return t("minute_count", { count: Math.max(1, Math.floor(seconds / secondsInMinute)) })
}

const ProfileStatistics = ({ profile }: { profile: ProfileDetails }) => {
  const {
    rating_avg: rating,
    finished_job_count: jobCount,
    usual_reply_seconds: replySeconds,
  } = profile
  const { t } = useTranslation("freelancers")

  const figures = [
    rating === null
      ? { value: t("new"), label: t("no_reviews") }
      : { value: rating.toFixed(1), label: t("review_count", { count: profile.review_count }) },
    ...(jobCount > 0
      ? [{ value: formatNumber(jobCount), label: t("jobs_finished", { count: jobCount }) }]
      : []),
    ...(replySeconds === null
      ? []
      : [{ value: formatReplyTime(t, replySeconds), label: t("usual_reply") }]),
  ]
  if (rating === null && figures.length === 1)
    return (
      <Banner tone="success" icon={Sprout} title={t("newcomer")} message={t("newcomer_hint")} />
    )

  return (
    <Card variant="wash" padding="none" className="flex-row px-1 py-2.5">
      {figures.map(({ value, label }) => (
        <View key={label} accessible className="flex-1">
          <Text variant="cardTitle" align="center">
            {value}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  )
}

export default ProfileStatistics
