import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import IconTile from "#components/IconTile/IconTile.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import { useOpenReportCounts } from "#services/moderation/useReports.ts"

const ModerationCard = () => {
  const { t } = useTranslation("account")
  const navigation = useNavigation()
  const { data: counts } = useOpenReportCounts()
  return (
    <Card
      onPress={() => navigation.navigate("ModerationQueue")}
      className="flex-row items-center gap-3"
    >
      <IconTile icon={ShieldCheck} size={44} />
      <View className="flex-1 gap-1">
        <Text variant="cardTitle">{t("queue_title")}</Text>
        {counts && (
          <View className="flex-row flex-wrap gap-1.5">
            <Tag label={t("queue_open_count", { total: counts.open_count })} />
            {counts.overdue_count > 0 && (
              <Tag
                tone="brand"
                icon={CircleAlert}
                label={t("queue_overdue_count", { total: counts.overdue_count })}
              />
            )}
          </View>
        )}
      </View>
      <Icon icon={ChevronRight} isMirrored size={18} color="muted" />
    </Card>
  )
}

export default ModerationCard
