import type { Application } from "@sekka/contract"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useTranslation } from "react-i18next"
import IconButton from "#components/IconButton/IconButton.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import { useSafetyMenu } from "#components/ReportSheet/useSafetyMenu.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useRefreshHiring } from "#services/hiring/useRefreshHiring.ts"

const ApplicantMenu = ({ application }: { application: Application }) => {
  const { t } = useTranslation("hiring")
  const menu = useDisclosure()
  const refreshHiring = useRefreshHiring()
  const { freelancer } = application
  const name = freelancer.name ?? t("application")
  const { safetyItems, safetySheets } = useSafetyMenu({
    item: { type: "application", id: application.id },
    person: freelancer,
    onBlocked: refreshHiring,
  })

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("options_for", { name })}
        onPress={menu.open}
        className="absolute end-1.5 top-1.5"
      />
      <MenuSheet isOpen={menu.isOpen} onClose={menu.close} title={name} items={safetyItems} />
      {safetySheets}
    </>
  )
}

export default ApplicantMenu
