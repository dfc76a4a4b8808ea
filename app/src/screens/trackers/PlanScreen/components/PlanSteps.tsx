import {
  findNextStep,
  hasReachedStage,
  type Plan,
  type PlanStep,
  type Tracker,
} from "@sekka/contract"
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import StepCheckbox from "#screens/trackers/components/StepCheckbox.tsx"
import { useUpdateStep } from "#services/trackers/trackerMutations.ts"
import NewStepForm from "./NewStepForm.tsx"
import StepRow from "./StepRow.tsx"
import StepCard from "./StepCard.tsx"
import StepSheets, { type StepSheetName } from "./StepSheets.tsx"
import StepSummary from "./StepSummary.tsx"

/** From the interview on, past stages' steps would push the next step off the screen. */
const isCollapsible = (step: PlanStep, { stage }: Tracker) =>
  hasReachedStage(stage, "interview") && step.stage !== null && !hasReachedStage(step.stage, stage)

const PlanSteps = ({ tracker, plan }: { tracker: Tracker; plan: Plan }) => {
  const { t } = useTranslation("trackers")
  const update = useUpdateStep()
  const sheets = useSheetGroup<StepSheetName>()
  const newStepSheet = useDisclosure()
  const earlierSteps = useDisclosure()
  const [selectedStepId, setSelectedStepId] = useState<string>()

  const steps = plan.steps.filter((step) => earlierSteps.isOpen || !isCollapsible(step, tracker))
  const collapsedCount = plan.steps.length - steps.length
  const nextStep = findNextStep(tracker)?.step
  const expandedStep = steps.find(({ id }) => id === selectedStepId) ?? nextStep

  const setStepDone = (step: PlanStep, done: boolean) => {
    setSelectedStepId(undefined)
    update.mutate({ params: { id: tracker.id, step_id: step.id }, body: { done } })
  }

  // Pinning the step keeps a refetch from pointing an open sheet at a different one.
  const openSheet = (step: PlanStep, name: StepSheetName) => {
    setSelectedStepId(step.id)
    sheets.open(name)
  }

  const renderStep = (step: PlanStep) => {
    const connector = step.done ? "done" : "pending"
    return (
      <StepRow
        key={step.id}
        connector={step === steps.at(-1) ? "none" : connector}
        checkbox={
          <StepCheckbox
            label={step.text}
            isChecked={step.done}
            isCurrent={step === nextStep}
            onChange={(done) => setStepDone(step, done)}
          />
        }
      >
        {step === expandedStep ? (
          <StepCard
            tracker={tracker}
            step={step}
            onDone={() => setStepDone(step, true)}
            onDuePress={() => openSheet(step, "due")}
            onMenuPress={() => openSheet(step, "menu")}
          />
        ) : (
          <StepSummary
            step={step}
            trackerStage={tracker.stage}
            onPress={() => setSelectedStepId(step.id)}
          />
        )}
      </StepRow>
    )
  }

  return (
    <View>
      {collapsedCount > 0 && (
        <Button
          variant="quiet"
          size="medium"
          icon={ChevronsUpDown}
          label={t("earlier_steps", { count: collapsedCount })}
          onPress={earlierSteps.open}
          className="-ms-2 -mt-2 mb-1 self-start"
        />
      )}
      {steps.map(renderStep)}
      <Button
        variant="text"
        size="medium"
        icon={Plus}
        label={t("step_add")}
        onPress={newStepSheet.open}
        className="-ms-2 mt-1 self-start"
      />
      {expandedStep && <StepSheets plan={plan} step={expandedStep} sheets={sheets} />}
      <Sheet isOpen={newStepSheet.isOpen} onClose={newStepSheet.close} title={t("step_add")}>
        <NewStepForm trackerId={tracker.id} onAdded={newStepSheet.close} />
      </Sheet>
    </View>
  )
}

export default PlanSteps
