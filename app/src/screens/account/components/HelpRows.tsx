import FileText from "lucide-react-native/icons/file-text"
import Lock from "lucide-react-native/icons/lock"
import Mail from "lucide-react-native/icons/mail"
import { useTranslation } from "react-i18next"
import LegalSheet, { type LegalDocument } from "#components/LegalSheet/LegalSheet.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import { useOpenLink } from "#hooks/useOpenLink.ts"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"

const HelpRows = () => {
  const { t } = useTranslation("account")
  const openLink = useOpenLink()
  const sheets = useSheetGroup<LegalDocument>()
  const email = useApiQuery("getSupportContact", {}, { isPersisted: true }).data?.email
  return (
    <>
      <ListRow
        hasDivider
        icon={Mail}
        label={t("support")}
        description={email ?? t("loading")}
        isDisabled={!email}
        onPress={() => openLink(`mailto:${email}`)}
      />
      <ListRow hasDivider icon={FileText} label={t("terms")} onPress={() => sheets.open("terms")} />
      <ListRow icon={Lock} label={t("privacy")} onPress={() => sheets.open("privacy")} />
      <LegalSheet {...sheets.getProps("terms")} name="terms" />
      <LegalSheet {...sheets.getProps("privacy")} name="privacy" />
    </>
  )
}

export default HelpRows
