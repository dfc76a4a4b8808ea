import type { Plan, PlanStep, StepChanges } from "@sekka/contract"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import CalendarSheet from "#components/CalendarSheet/CalendarSheet.tsx"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import type { SheetGroup } from "#hooks/useSheetGroup.ts"
import { useDeleteStep, useUpdateStep } from "#services/trackers/trackerMutations.ts"
import { getToday } from "#utils/formatDate.ts"
import EditStepForm from "./EditStepForm.tsx"

export type StepSheetName = "menu" | "edit" | "due" | "remove"

interface StepSheetsProps {
  plan: Plan
  step: PlanStep
  sheets: SheetGroup<StepSheetName>
}

/** A step's menu and the sheets that it leads to. */
const StepSheets = ({ plan, step, sheets }: StepSheetsProps) => {
  const { t } = useTranslation("trackers")
  const update = useUpdateStep()
  const deletion = useDeleteStep()
  const params = { id: plan.tracker_id, step_id: step.id }

  const saveChanges = (body: StepChanges) => {
    sheets.close()
    update.mutate({ params, body })
  }

  const handleRemove = () => {
    sheets.close()
    deletion.mutate({ params })
  }

  const menuItems = [
    {
      icon: Pencil,
      label: t(step.draft ? "step_edit_with_draft" : "step_edit"),
      onPress: () => sheets.open("edit"),
    },
    { icon: CalendarDays, label: t("step_change_date"), onPress: () => sheets.open("due") },
    {
      icon: Trash,
      label: t("step_remove"),
      isDestructive: true,
      onPress: () => sheets.open("remove"),
    },
  ]

  return (
    <>
      <MenuSheet {...sheets.getProps("menu")} title={step.text} items={menuItems} />
      <Sheet {...sheets.getProps("edit")} title={t("step_edit")}>
        <EditStepForm plan={plan} step={step} onSubmit={saveChanges} />
      </Sheet>
      <CalendarSheet
        {...sheets.getProps("due")}
        title={t("step_change_date")}
        value={step.due}
        minDate={getToday()}
        onSelect={(due) => saveChanges({ due })}
        onClear={() => saveChanges({ due: null })}
      />
      <ConfirmSheet
        {...sheets.getProps("remove")}
        title={t("step_remove_question")}
        message={step.text}
        confirmLabel={t("step_remove")}
        onConfirm={handleRemove}
      />
    </>
  )
}

export default StepSheets
