import type { Person, ReportDetails } from "@sekka/contract"
import clsx from "clsx"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"

interface StationProps {
  title: string
  isLast: boolean
  isReached?: boolean
}

const Station = ({
  title,
  isLast,
  isReached = true,
  children,
}: PropsWithChildren<StationProps>) => (
  <View className="flex-row gap-3">
    <View className="items-center">
      <View
        className={clsx(
          "mt-[3px] h-4 w-4 rounded-full border-[3px] border-brand",
          isReached ? "bg-brand" : "bg-white",
        )}
      />
      {!isLast && <View className="-mb-[3px] w-1 flex-1 bg-brand" />}
    </View>
    <View className={clsx("flex-1", !isLast && "pb-4")}>
      <Text weight="semibold">{title}</Text>
      {children}
    </View>
  </View>
)

interface EntryProps extends StationProps {
  author: Person
  instant: string
  text: string
}

const Entry = ({ author, instant, text, ...stationProps }: EntryProps) => {
  const { t } = useTranslation("account")
  const { formatTimeAgo } = useFormatters()
  return (
    <Station {...stationProps}>
      {/* Separate texts, so that a name in the other script cannot reorder the time. */}
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="caption" weight="medium">
          {author.name ?? t("unnamed_person")}
        </Text>
        <Text variant="caption" color="muted">
          {formatTimeAgo(instant)}
        </Text>
      </View>
      {text !== "" && (
        <Text isUserText selectable className="mt-1">
          {text}
        </Text>
      )}
    </Station>
  )
}

/** Who reported it and what they wrote, then each moderator's action and why. */
const ReportTimeline = ({ report }: { report: ReportDetails }) => {
  const { t } = useTranslation("account")
  return (
    <View>
      <Entry
        title={t("timeline_reported")}
        author={report.reporter}
        instant={report.created_at}
        text={report.details}
        isLast={false}
      />
      {report.log.map((entry, index) => (
        <Entry
          key={entry.id}
          title={t(`action_${entry.action}_done`)}
          author={entry.moderator}
          instant={entry.created_at}
          text={entry.note}
          isLast={index === report.log.length - 1}
        />
      ))}
      {report.state === "open" && (
        <Station title={t("timeline_waiting")} isLast isReached={false} />
      )}
    </View>
  )
}

export default ReportTimeline
