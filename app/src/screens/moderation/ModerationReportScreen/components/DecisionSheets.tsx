import { useNavigation } from "@react-navigation/native"
import type { ModerationAction, ReportDetails } from "@sekka/contract"
import Ban from "lucide-react-native/icons/ban"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Undo2 from "lucide-react-native/icons/undo-2"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import Sheet, { type SheetControlProps } from "#components/Sheet/Sheet.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import DecisionForm from "./DecisionForm.tsx"

const ACTION_ICONS = {
  dismiss: CircleCheck,
  warn: TriangleAlert,
  take_down: EyeOff,
  suspend: Ban,
  reinstate: Undo2,
  restore: Eye,
}

/** The menu of the actions that the server allows, then the chosen action's form. */
const DecisionSheets = ({
  report,
  ...menuProps
}: SheetControlProps & { report: ReportDetails }) => {
  const { t } = useTranslation("account")
  const navigation = useNavigation()
  const [chosenAction, setChosenAction] = useState<ModerationAction | null>(null)

  const handleDecided = (action: ModerationAction) => {
    setChosenAction(null)
    showToast(t(`action_${action}_done`))
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <>
      <MenuSheet
        {...menuProps}
        title={t(report.state === "open" ? "decide" : "decide_reverse")}
        items={report.available_actions.map((action) => ({
          icon: ACTION_ICONS[action],
          label: t(`action_${action}`),
          description: t(`action_${action}_hint`),
          isDestructive: action === "suspend",
          onPress: () => setChosenAction(action),
        }))}
      />
      {chosenAction && (
        <Sheet isOpen title={t(`action_${chosenAction}`)} onClose={() => setChosenAction(null)}>
          <DecisionForm
            report={report}
            action={chosenAction}
            onDecided={() => handleDecided(chosenAction)}
          />
        </Sheet>
      )}
    </>
  )
}

export default DecisionSheets
