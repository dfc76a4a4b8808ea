import { compact } from "es-toolkit"
import Ban from "lucide-react-native/icons/ban"
import Flag from "lucide-react-native/icons/flag"
import { useTranslation } from "react-i18next"
import BlockSheet from "#components/BlockSheet/BlockSheet.tsx"
import type { MenuItem } from "#components/MenuSheet/MenuSheet.tsx"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import type { ReportSubject } from "./ReportForm.tsx"
import ReportSheet from "./ReportSheet.tsx"

/** Returns a menu's Report and Block items, and an element holding the sheets that they open. */
export const useSafetyMenu = (subject: ReportSubject) => {
  const { t } = useTranslation(["account", "freelancers"])
  const sheets = useSheetGroup<"report" | "block">()
  const { person, onBlocked } = subject

  const safetyItems: MenuItem[] = compact([
    { icon: Flag, label: t("report"), onPress: () => sheets.open("report") },
    person && {
      icon: Ban,
      label: t("freelancers:block"),
      isDestructive: true,
      onPress: () => sheets.open("block"),
    },
  ])
  const safetySheets = (
    <>
      <ReportSheet {...sheets.getProps("report")} {...subject} />
      {person && <BlockSheet {...sheets.getProps("block")} person={person} onBlocked={onBlocked} />}
    </>
  )
  return { safetyItems, safetySheets }
}
