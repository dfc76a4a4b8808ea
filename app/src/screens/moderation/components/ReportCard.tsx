import { StackActions, useNavigation } from "@react-navigation/native"
import type { QueuedReport } from "@sekka/contract"
import Briefcase from "lucide-react-native/icons/briefcase"
import FileText from "lucide-react-native/icons/file-text"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Sparkles from "lucide-react-native/icons/sparkles"
import Star from "lucide-react-native/icons/star"
import UserRound from "lucide-react-native/icons/user-round"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import IconTile from "#components/IconTile/IconTile.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import ReportStatus from "./ReportStatus.tsx"

const ITEM_ICONS = {
  profile: UserRound,
  chat: MessageCircle,
  application: FileText,
  job: Briefcase,
  review: Star,
  coach_reply: Sparkles,
}

const ReportCard = ({ report }: { report: QueuedReport }) => {
  const { t } = useTranslation("account")
  const { formatTimeAgo } = useFormatters()
  const navigation = useNavigation()

  return (
    <Card
      testID="report-card"
      variant={report.is_overdue ? "tinted" : "outline"}
      // Pushed, so that going back from a related report returns to the one being decided.
      onPress={() =>
        navigation.dispatch(StackActions.push("ModerationReport", { reportId: report.id }))
      }
      className="gap-2.5"
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon={ITEM_ICONS[report.item.type]} tone="neutral" />
        <View className="flex-1">
          <Text variant="cardTitle">{t(`reason_${report.reason}`)}</Text>
          <View className="flex-row items-center gap-2">
            <Text variant="caption" weight="medium">
              {t(`item_${report.item.type}`)}
            </Text>
            <Text isUserText variant="caption" color="muted" numberOfLines={1} className="shrink">
              {report.target?.name ?? report.job_title}
            </Text>
          </View>
        </View>
      </View>
      {report.details !== "" && (
        <Text isUserText variant="small" numberOfLines={2}>
          {report.details}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ReportStatus report={report} />
        <Text variant="caption" color="muted">
          {formatTimeAgo(report.created_at)}
        </Text>
      </View>
    </Card>
  )
}

export default ReportCard
