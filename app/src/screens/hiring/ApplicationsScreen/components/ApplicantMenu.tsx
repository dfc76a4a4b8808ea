import type { Application } from "@sekka/contract"
import Ban from "lucide-react-native/icons/ban"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useTranslation } from "react-i18next"
import BlockSheet from "#components/BlockSheet/BlockSheet.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import { useRefreshHiring } from "#services/hiring/useRefreshHiring.ts"

const ApplicantMenu = ({ application }: { application: Application }) => {
  const { t } = useTranslation("hiring")
  const sheets = useSheetGroup<"menu" | "block">()
  const refreshHiring = useRefreshHiring()
  const { freelancer } = application
  const name = freelancer.name ?? t("application")

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("options_for", { name })}
        onPress={() => sheets.open("menu")}
        className="absolute end-1.5 top-1.5"
      />
      <MenuSheet
        {...sheets.getProps("menu")}
        title={name}
        items={[
          {
            icon: Ban,
            label: t("block"),
            isDestructive: true,
            onPress: () => sheets.open("block"),
          },
        ]}
      />
      <BlockSheet {...sheets.getProps("block")} person={freelancer} onBlocked={refreshHiring} />
    </>
  )
}

export default ApplicantMenu
