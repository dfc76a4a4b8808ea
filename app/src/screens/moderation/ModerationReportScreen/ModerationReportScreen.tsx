import type { ReportDetails } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useReport } from "#services/moderation/useReports.ts"
import ReportCard from "../components/ReportCard.tsx"
import DecisionSheets from "./components/DecisionSheets.tsx"
import EvidenceSection from "./components/EvidenceSection.tsx"
import ReportHeading from "./components/ReportHeading.tsx"
import ReportTimeline from "./components/ReportTimeline.tsx"

const RelatedReports = ({ report }: { report: ReportDetails }) => {
  const { t } = useTranslation("account")
  const relatedReports = report.related_reports
  return (
    <View className="gap-3">
      <SectionHeader title={t(report.target ? "related_person" : "related_item")} />
      {relatedReports.length === 0 && <Text color="muted">{t("related_none")}</Text>}
      {relatedReports.map((relatedReport) => (
        <ReportCard key={relatedReport.id} report={relatedReport} />
      ))}
    </View>
  )
}

const ModerationReportScreen = ({ route }: StackScreenProps<"ModerationReport">) => {
  const { t } = useTranslation("account")
  const query = useReport(route.params.reportId)
  const actionMenu = useDisclosure()
  const isOpen = query.data?.state === "open"
  const hasActions = Boolean(query.data?.available_actions.length)

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("report_screen_title")} />}
      onRefresh={query.refetch}
      contentClassName="gap-6"
      footer={
        hasActions && (
          <Button
            variant={isOpen ? "primary" : "outline"}
            label={t(isOpen ? "decide" : "decide_reverse")}
            onPress={actionMenu.open}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton hasGutter={false} />}>
        {(report) => (
          <>
            <ReportHeading report={report} />
            <ReportTimeline report={report} />
            <EvidenceSection report={report} />
            <RelatedReports report={report} />
            <DecisionSheets report={report} isOpen={actionMenu.isOpen} onClose={actionMenu.close} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default ModerationReportScreen
