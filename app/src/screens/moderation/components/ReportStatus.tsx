import type { QueuedReport } from "@sekka/contract"
import Check from "lucide-react-native/icons/check"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"

const MINUTES_IN_HOUR = 60
const MINUTES_IN_DAY = 24 * MINUTES_IN_HOUR
const DUE_SOON_MINUTES = 4 * MINUTES_IN_HOUR

const toLargestUnit = (minutes: number) => {
  if (minutes < MINUTES_IN_HOUR) return { unit: "minutes", count: minutes } as const
  if (minutes < 2 * MINUTES_IN_DAY)
    return { unit: "hours", count: Math.floor(minutes / MINUTES_IN_HOUR) } as const
  return { unit: "days", count: Math.floor(minutes / MINUTES_IN_DAY) } as const
}

/** The outcome of a resolved report, or the time that an open one has left. */
const ReportStatus = ({ report }: { report: QueuedReport }) => {
  const { t } = useTranslation("account")
  const { outcome, minutes_left: minutesLeft } = report
  if (outcome) {
    const tone = outcome === "dismiss" ? "neutral" : "success"
    return <Tag tone={tone} icon={Check} label={t(`action_${outcome}_done`)} />
  }

  const { unit, count } = toLargestUnit(Math.abs(minutesLeft))
  const duration = t(`duration_${unit}`, { count })
  if (!report.is_overdue) {
    const tone = minutesLeft <= DUE_SOON_MINUTES ? "warning" : "neutral"
    return <Tag tone={tone} icon={Clock} label={t("time_left", { duration })} />
  }
  return (
    <View className="max-w-full flex-row items-center gap-1 rounded-tag bg-brand px-2 py-[3px]">
      <Icon icon={CircleAlert} size={14} color="white" />
      <Text variant="caption" weight="semibold" color="white" className="shrink">
        {t("overdue_by", { duration })}
      </Text>
    </View>
  )
}

export default ReportStatus
