import type { Concept } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import Sheet, { type SheetControlProps } from "#components/Sheet/Sheet.tsx"
import SkillPicker from "./SkillPicker.tsx"

interface SkillSheetProps extends SheetControlProps {
  title?: string
  onSelect: (concept: Concept) => void
}

/** Chooses one occupation or skill, then closes itself. */
const SkillSheet = ({ isOpen, onClose, title, onSelect }: SkillSheetProps) => {
  const { t } = useTranslation()
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title ?? t("skill_choose")} isFullHeight>
      <SkillPicker
        onSelect={(concept) => {
          onClose()
          onSelect(concept)
        }}
      />
    </Sheet>
  )
}

export default SkillSheet
