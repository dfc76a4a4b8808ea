import { hasReachedStage, STAGES, type Tracker, type TrackerChanges } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import CalendarSheet from "#components/CalendarSheet/CalendarSheet.tsx"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import RadioRow from "#components/RadioRow/RadioRow.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import type { SheetGroup } from "#hooks/useSheetGroup.ts"
import { useDeleteTracker, useUpdateTracker } from "#services/trackers/trackerMutations.ts"
import NoteForm from "./NoteForm.tsx"
import { useTrackerMenu, type TrackerSheetName } from "./useTrackerMenu.ts"

interface TrackerSheetsProps {
  tracker: Tracker
  sheets: SheetGroup<TrackerSheetName>
  onRemoved?: () => void
}

/** A job's menu and the sheets that it leads to. */
const TrackerSheets = ({ tracker, sheets, onRemoved }: TrackerSheetsProps) => {
  const { t } = useTranslation("trackers")
  const menuItems = useTrackerMenu(tracker, sheets.open)
  const update = useUpdateTracker()
  const deletion = useDeleteTracker()
  const params = { id: tracker.id }

  const saveChanges = (body: TrackerChanges) => {
    sheets.close()
    update.mutate({ params, body })
  }

  const handleInterviewDate = (date: string) =>
    saveChanges({
      interview_date: date,
      stage: hasReachedStage(tracker.stage, "interview") ? tracker.stage : "interview",
    })

  const handleRemove = () => {
    sheets.close()
    deletion.mutate({ params })
    onRemoved?.()
  }

  return (
    <>
      <MenuSheet {...sheets.getProps("menu")} title={tracker.job.title} items={menuItems} />
      <Sheet {...sheets.getProps("stage")} title={t("stage_title")}>
        <View role="radiogroup" aria-label={t("stage_title")}>
          {STAGES.map((stage) => (
            <RadioRow
              key={stage}
              label={t(`stage_${stage}`)}
              description={t(`stage_${stage}_hint`)}
              isSelected={stage === tracker.stage}
              onPress={() => saveChanges({ stage })}
            />
          ))}
        </View>
      </Sheet>
      <CalendarSheet
        {...sheets.getProps("interviewDate")}
        title={t("interview_date_question")}
        value={tracker.interview_date}
        onSelect={handleInterviewDate}
        onClear={() => saveChanges({ interview_date: null })}
      />
      <Sheet {...sheets.getProps("note")} title={t("note_title")}>
        <NoteForm tracker={tracker} onSubmit={saveChanges} />
      </Sheet>
      <ConfirmSheet
        {...sheets.getProps("remove")}
        title={t("remove_job_question")}
        message={t("remove_job_message")}
        confirmLabel={t("remove_job")}
        onConfirm={handleRemove}
      />
    </>
  )
}

export default TrackerSheets
