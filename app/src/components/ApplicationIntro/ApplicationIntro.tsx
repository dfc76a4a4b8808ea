import FileText from "lucide-react-native/icons/file-text"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ApplicationDetails from "#components/ApplicationDetails/ApplicationDetails.tsx"
import Card from "#components/Card/Card.tsx"
import IconTile from "#components/IconTile/IconTile.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useConversationApplication } from "#services/hiring/applications.ts"
import { getStatusAppearance } from "#services/hiring/applicationStatus.ts"

/** The application at the head of its chat. Renders nothing for a chat without one. */
const ApplicationIntro = ({ conversationId }: { conversationId: string }) => {
  const { t } = useTranslation("hiring")
  const { formatMoney } = useFormatters()
  const application = useConversationApplication(conversationId)
  if (!application) return null

  const { name, ...appearance } = getStatusAppearance(application)
  return (
    <Card testID="application-intro" variant="outline" className="my-3 gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <IconTile icon={FileText} />
        <View className="grow">
          <Text variant="caption" color="muted">
            {t("application")}
          </Text>
          <Text variant="header">{formatMoney(application.price_egp)}</Text>
        </View>
        <Tag {...appearance} label={t(`status_${name}`)} />
      </View>
      <ApplicationDetails application={application} />
    </Card>
  )
}

export default ApplicationIntro
