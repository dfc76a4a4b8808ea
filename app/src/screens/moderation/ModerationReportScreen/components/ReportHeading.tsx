import type { ReportDetails } from "@sekka/contract"
import Ban from "lucide-react-native/icons/ban"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import ReportStatus from "../../components/ReportStatus.tsx"

const ReportHeading = ({ report }: { report: ReportDetails }) => {
  const { t } = useTranslation("account")
  const { target } = report
  return (
    <View className="gap-3">
      <Text role="heading" variant="title">
        {t(`reason_${report.reason}`)}
      </Text>
      <View className="-mt-1 flex-row flex-wrap gap-1.5">
        <ReportStatus report={report} />
        <Tag label={t(`item_${report.item.type}`)} />
        {report.is_item_taken_down && <Tag tone="brand" icon={EyeOff} label={t("item_is_down")} />}
      </View>
      {target && (
        <Card variant="wash" padding="none" className="px-3 py-1">
          <ListRow
            leading={<PersonAvatar person={target} />}
            label={target.name ?? t("unnamed_person")}
            description={t("reported_person")}
            trailing={
              report.is_target_suspended && (
                <Tag tone="brand" icon={Ban} label={t("target_is_suspended")} />
              )
            }
          />
        </Card>
      )}
    </View>
  )
}

export default ReportHeading
