import FileText from "lucide-react-native/icons/file-text"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ApplicationDetails from "#components/ApplicationDetails/ApplicationDetails.tsx"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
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
      <View className="flex-row items-center gap-2">
        <Icon icon={FileText} size={18} color="brand" />
        <Text variant="label">{t("application")}</Text>
      </View>
      <ApplicationDetails application={application} />
      {/* A chat opens at its bottom, so the price comes last to stay in view. */}
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-hairline pt-3">
        <Text variant="title">{formatMoney(application.price_egp)}</Text>
        <Tag {...appearance} label={t(`status_${name}`)} />
      </View>
    </Card>
  )
}

export default ApplicationIntro
