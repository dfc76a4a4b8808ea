import type { ReportedItemType, ReportReason } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import RadioRow from "#components/RadioRow/RadioRow.tsx"
import Sheet, { type SheetControlProps } from "#components/Sheet/Sheet.tsx"
import Text from "#components/Text/Text.tsx"
import ReportForm, { type ReportSubject } from "./ReportForm.tsx"

const REASONS_BY_ITEM_TYPE: Record<ReportedItemType, ReportReason[]> = {
  profile: ["fake_profile", "scam", "harassment", "inappropriate", "spam", "other"],
  chat: ["scam", "harassment", "inappropriate", "spam", "other"],
  application: ["spam", "scam", "fake_profile", "harassment", "inappropriate", "other"],
  job: ["scam", "misleading", "inappropriate", "spam", "other"],
  review: ["misleading", "harassment", "inappropriate", "spam", "other"],
  coach_reply: ["misleading", "inappropriate", "other"],
}

const ReportSteps = (props: ReportSubject & { onSent: () => void }) => {
  const { t } = useTranslation("account")
  const [reason, setReason] = useState<ReportReason | null>(null)

  if (reason)
    return <ReportForm {...props} reason={reason} onChangeReason={() => setReason(null)} />
  return (
    <View role="radiogroup" aria-label={t("report_question")}>
      <Text color="muted" className="pb-1">
        {t("report_question")}
      </Text>
      {REASONS_BY_ITEM_TYPE[props.item.type].map((option) => (
        <RadioRow
          key={option}
          label={t(`reason_${option}`)}
          description={t(`reason_${option}_hint`)}
          hasDivider={option !== "other"}
          isSelected={false}
          onPress={() => setReason(option)}
        />
      ))}
    </View>
  )
}

/** Asks for the reason, then the details. Two short steps keep the form clear of the keyboard. */
const ReportSheet = ({ isOpen, onClose, ...subject }: ReportSubject & SheetControlProps) => {
  const { t } = useTranslation("account")
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`report_${subject.item.type}`)}>
      <ReportSteps {...subject} onSent={onClose} />
    </Sheet>
  )
}

export default ReportSheet
