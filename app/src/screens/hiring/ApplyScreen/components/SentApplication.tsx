import { useNavigation } from "@react-navigation/native"
import type { Application, Job } from "@sekka/contract"
import MessageCircle from "lucide-react-native/icons/message-circle"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ApplicationDetails from "#components/ApplicationDetails/ApplicationDetails.tsx"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { getStatusAppearance } from "#services/hiring/applicationStatus.ts"
import JobSummary from "./JobSummary.tsx"
import WithdrawButton from "./WithdrawButton.tsx"

interface SentApplicationProps {
  job: Job
  application: Application
}

const SentApplication = ({ job, application }: SentApplicationProps) => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()
  const { formatMoney } = useFormatters()
  const { name: statusName, ...appearance } = getStatusAppearance(application)
  const conversationId = application.conversation_id

  const footer = conversationId ? (
    <Button
      icon={MessageCircle}
      label={t("open_chat")}
      onPress={() => navigation.navigate("Chat", { conversationId })}
    />
  ) : (
    <Button label={t("done")} onPress={() => navigation.goBack()} />
  )

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("your_application")} />}
      footer={footer}
      contentClassName="gap-4"
    >
      <Banner
        {...appearance}
        title={t(`status_${statusName}`)}
        message={t(`status_${statusName}_message`)}
      />
      <JobSummary job={job} />
      <View>
        <Text variant="caption" color="muted">
          {t("your_price")}
        </Text>
        <Text variant="title">{formatMoney(application.price_egp)}</Text>
      </View>
      <ApplicationDetails application={application} />
      {(statusName === "submitted" || statusName === "shortlisted") && (
        <WithdrawButton applicationId={application.id} />
      )}
    </Screen>
  )
}

export default SentApplication
