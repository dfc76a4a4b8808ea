import { isEmailIdentifier } from "@sekka/contract"
import Mail from "lucide-react-native/icons/mail"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useSentCode } from "#services/session/useSentCode.ts"
import { formatIdentifier } from "#utils/formatIdentifier.ts"
import EmailAddressForm from "./EmailAddressForm.tsx"
import EmailCodeForm from "./EmailCodeForm.tsx"

const EmailCard = () => {
  const { t } = useTranslation("notifications")
  const address = useCurrentUser().identifiers.findLast(isEmailIdentifier)
  const sheet = useDisclosure()
  const [pendingEmail] = useSentCode("add-email")

  return (
    <Card variant="wash" padding="none" className="px-4 py-1">
      <ListRow
        icon={Mail}
        label={t("email_title")}
        description={
          address ? t("email_present", { address: formatIdentifier(address) }) : t("email_missing")
        }
      />
      {!address && (
        <Button
          variant="outline"
          size="medium"
          label={t("email_add")}
          onPress={sheet.open}
          className="mb-3 mt-1"
        />
      )}
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t("email_sheet_title")}>
        {pendingEmail ? (
          <EmailCodeForm {...pendingEmail} onVerified={sheet.close} />
        ) : (
          <EmailAddressForm />
        )}
      </Sheet>
    </Card>
  )
}

export default EmailCard
