import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import JobFitSection from "#components/JobFitSection/JobFitSection.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Text from "#components/Text/Text.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import PastedJobCard from "./components/PastedJobCard.tsx"
import PlanFooter from "./components/PlanFooter.tsx"

const PastedJobsScreen = ({ navigation, route }: StackScreenProps<"PastedJobs">) => {
  const { t } = useTranslation("pasted")
  const { jobIds } = route.params
  const onlyJobId = jobIds.length === 1 ? jobIds[0] : undefined

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("result_title")} />}
      contentClassName="gap-3"
      footer={
        onlyJobId ? (
          <PlanFooter jobId={onlyJobId} />
        ) : (
          <Button
            variant="outline"
            label={t("paste_another")}
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      <View className="gap-1 pb-1">
        <Text variant="title" role="heading">
          {t("result_heading", { count: jobIds.length })}
        </Text>
        <Text color="muted">{t("result_intro")}</Text>
      </View>
      {jobIds.map((jobId) => (
        <PastedJobCard key={jobId} jobId={jobId} hasPlanButton={!onlyJobId} />
      ))}
      {onlyJobId && <JobFitSection jobId={onlyJobId} />}
    </Screen>
  )
}

export default PastedJobsScreen
