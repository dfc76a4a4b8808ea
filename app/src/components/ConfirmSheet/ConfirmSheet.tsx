import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import FieldError from "#components/FieldError/FieldError.tsx"
import Sheet, { type SheetControlProps } from "#components/Sheet/Sheet.tsx"
import Text from "#components/Text/Text.tsx"

interface ConfirmSheetProps extends SheetControlProps {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  /** The caller closes the sheet, at once or when its request has succeeded. */
  onConfirm: () => void
  isLoading?: boolean
  error?: string | null
  children?: ReactNode
}

const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) => {
  const { t } = useTranslation()
  return (
    <Sheet {...sheetProps}>
      <View className="gap-3">
        {message ? <Text color="muted">{message}</Text> : null}
        {children}
        <FieldError message={error} />
        <View className="mt-2 gap-2">
          <Button label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
          <Button
            label={cancelLabel ?? t("cancel")}
            variant="outline"
            onPress={sheetProps.onClose}
          />
        </View>
      </View>
    </Sheet>
  )
}

export default ConfirmSheet
