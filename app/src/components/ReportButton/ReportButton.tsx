import Flag from "lucide-react-native/icons/flag"
import { useTranslation } from "react-i18next"
import IconButton from "#components/IconButton/IconButton.tsx"
import type { ReportSubject } from "#components/ReportSheet/ReportForm.tsx"
import ReportSheet from "#components/ReportSheet/ReportSheet.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"

interface ReportButtonProps extends ReportSubject {
  size?: number
  className?: string
}

/** A quiet flag for an item that has no menu. */
const ReportButton = ({ size = 15, className, ...subject }: ReportButtonProps) => {
  const { t } = useTranslation("account")
  const sheet = useDisclosure()
  return (
    <>
      <IconButton
        icon={Flag}
        size={size}
        color="muted"
        label={t(`report_${subject.item.type}`)}
        onPress={sheet.open}
        className={className}
      />
      <ReportSheet {...subject} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  )
}

export default ReportButton
