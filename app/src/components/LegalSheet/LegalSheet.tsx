import { RETENTION_DAYS } from "@sekka/contract"
import { mapValues } from "es-toolkit"
import Ban from "lucide-react-native/icons/ban"
import Briefcase from "lucide-react-native/icons/briefcase"
import Eye from "lucide-react-native/icons/eye"
import Flag from "lucide-react-native/icons/flag"
import Handshake from "lucide-react-native/icons/handshake"
import Lock from "lucide-react-native/icons/lock"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Sparkles from "lucide-react-native/icons/sparkles"
import Trash from "lucide-react-native/icons/trash"
import UserRound from "lucide-react-native/icons/user-round"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ExplainerRow from "#components/ExplainerRow/ExplainerRow.tsx"
import Sheet, { type SheetControlProps } from "#components/Sheet/Sheet.tsx"

const SECTIONS = {
  terms: [
    { key: "terms_who", icon: UserRound },
    { key: "terms_money", icon: Handshake },
    { key: "terms_jobs", icon: Briefcase },
    { key: "terms_coach", icon: Sparkles },
    { key: "terms_rules", icon: Ban },
    { key: "terms_moderation", icon: Flag },
  ],
  privacy: [
    { key: "privacy_stored", icon: UserRound },
    { key: "privacy_private", icon: Lock },
    { key: "privacy_visible", icon: Eye },
    { key: "privacy_reports", icon: Flag },
    { key: "privacy_others", icon: ShieldCheck },
    { key: "privacy_deletion", icon: Trash },
  ],
} as const

export type LegalDocument = keyof typeof SECTIONS

/** A sheet rather than a screen, so that it also opens outside the signed-in navigator. */
const LegalSheet = ({ name, ...sheetProps }: SheetControlProps & { name: LegalDocument }) => {
  const { t } = useTranslation("account")
  const periods = mapValues(RETENTION_DAYS, (count) => t("duration_days", { count }))
  return (
    <Sheet {...sheetProps} isFullHeight title={t(name)}>
      <View className="gap-5 pt-2">
        {SECTIONS[name].map(({ key, icon }) => (
          <ExplainerRow key={key} icon={icon} title={t(key)} text={t(`${key}_text`, periods)} />
        ))}
      </View>
    </Sheet>
  )
}

export default LegalSheet
