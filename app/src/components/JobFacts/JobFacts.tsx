import { GOVERNORATE_NAMES, type Job } from "@sekka/contract"
import { compact } from "es-toolkit"
import Building2 from "lucide-react-native/icons/building-2"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Clock from "lucide-react-native/icons/clock"
import House from "lucide-react-native/icons/house"
import MapPin from "lucide-react-native/icons/map-pin"
import TrendingUp from "lucide-react-native/icons/trending-up"
import Wrench from "lucide-react-native/icons/wrench"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useLanguage } from "#hooks/useLanguage.ts"

const MAX_SKILL_COUNT = 6

const JobFacts = ({ job }: { job: Job }) => {
  const { t } = useTranslation("jobs")
  const { language } = useLanguage()
  const { formatLongDate } = useFormatters()
  const separator = t("list_separator")
  const cities = compact([job.city, ...job.other_cities]).map((city) => GOVERNORATE_NAMES[city])

  const facts = [
    {
      icon: MapPin,
      text: compact([job.town, ...cities])
        .map((name) => name[language])
        .join(separator),
    },
    { icon: job.remote ? House : Building2, text: t(job.remote ? "remote" : "on_site") },
    { icon: Clock, text: job.job_types.map((type) => t(`type_${type}`)).join(separator) },
    { icon: TrendingUp, text: job.level && t(`level_${job.level}`) },
    {
      icon: CalendarClock,
      text: job.needed_by && t("needed_by", { date: formatLongDate(job.needed_by) }),
    },
    {
      icon: Wrench,
      text: job.concepts
        .slice(0, MAX_SKILL_COUNT)
        .map(({ name }) => name[language])
        .join(separator),
    },
  ].filter(({ text }) => text)

  return (
    <Card variant="wash" className="gap-2.5">
      {facts.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-2.5">
          <Icon icon={icon} size={17} color="muted" className="mt-0.5" />
          <Text variant="small" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  )
}

export default JobFacts
