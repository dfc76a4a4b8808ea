import ClockAlert from "lucide-react-native/icons/clock-alert"
import { useTranslation } from "react-i18next"
import Tag from "#components/Tag/Tag.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { countDaysFromToday } from "#utils/formatDate.ts"

const DueTag = ({ due }: { due: string }) => {
  const { t } = useTranslation("trackers")
  const { formatDay } = useFormatters()
  const dayOffset = countDaysFromToday(due)
  if (dayOffset < 0) return <Tag tone="warning" icon={ClockAlert} label={t("overdue")} />
  return <Tag tone={dayOffset === 0 ? "brand" : "neutral"} label={formatDay(due)} />
}

export default DueTag
