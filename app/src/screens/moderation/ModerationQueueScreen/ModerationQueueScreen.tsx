import { reportStateSchema, type ReportState } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import { useReportQueue } from "#services/moderation/useReports.ts"
import ReportCard from "../components/ReportCard.tsx"

const ModerationQueueScreen = () => {
  const { t } = useTranslation("account")
  const [state, setState] = useState<ReportState>("open")
  const reports = useReportQueue(state)

  return (
    <Screen header={<ScreenHeader title={t("queue_title")} />}>
      <SegmentedControl
        label={t("queue_title")}
        options={reportStateSchema.options.map((value) => ({ value, label: t(`queue_${value}`) }))}
        value={state}
        onChange={setState}
        className="mx-4 mb-1"
      />
      <PagedList
        key={state}
        query={reports}
        keyExtractor={({ id }) => id}
        renderItem={(report) => <ReportCard report={report} />}
        empty={
          <EmptyState
            illustration="done"
            title={t(`queue_${state}_empty_title`)}
            message={t(`queue_${state}_empty_message`)}
            action={{
              label: t(`queue_${state}_empty_action`),
              onPress: () => setState(state === "open" ? "resolved" : "open"),
            }}
          />
        }
      />
    </Screen>
  )
}

export default ModerationQueueScreen
