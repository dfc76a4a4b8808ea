import { useTranslation } from "react-i18next"
import Sheet, { type SheetControlProps } from "#components/Sheet/Sheet.tsx"
import GovernoratePicker, { type GovernoratePickerProps } from "./GovernoratePicker.tsx"

/** Closes itself after a choice. */
const GovernorateSheet = ({
  isOpen,
  onClose,
  value,
  onChange,
  emptyOption,
}: GovernoratePickerProps & SheetControlProps) => {
  const { t } = useTranslation()

  const handleEmptySelect = () => {
    onClose()
    emptyOption?.onSelect()
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("governorate_placeholder")} isFullHeight>
      <GovernoratePicker
        value={value}
        emptyOption={emptyOption && { label: emptyOption.label, onSelect: handleEmptySelect }}
        onChange={(id) => {
          onClose()
          onChange(id)
        }}
      />
    </Sheet>
  )
}

export default GovernorateSheet
