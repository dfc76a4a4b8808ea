import { BROWSE_TRADES, type Concept } from "@sekka/contract"
import type { LucideIcon } from "lucide-react-native"
import CakeSlice from "lucide-react-native/icons/cake-slice"
import Calculator from "lucide-react-native/icons/calculator"
import Camera from "lucide-react-native/icons/camera"
import Clapperboard from "lucide-react-native/icons/clapperboard"
import CodeXml from "lucide-react-native/icons/code-xml"
import DraftingCompass from "lucide-react-native/icons/drafting-compass"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import Languages from "lucide-react-native/icons/languages"
import Megaphone from "lucide-react-native/icons/megaphone"
import PartyPopper from "lucide-react-native/icons/party-popper"
import PenTool from "lucide-react-native/icons/pen-tool"
import Scale from "lucide-react-native/icons/scale"
import Scissors from "lucide-react-native/icons/scissors"
import Wrench from "lucide-react-native/icons/wrench"
import { Pressable, View } from "react-native"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { avatarColors } from "#theme/tokens.ts"

const TRADE_ICONS: Record<(typeof BROWSE_TRADES)[number]["id"], LucideIcon> = {
  design: PenTool,
  photographer: Camera,
  crafts: Wrench,
  software: CodeXml,
  marketing: Megaphone,
  media: Clapperboard,
  "writing-translation": Languages,
  education: GraduationCap,
  hospitality: CakeSlice,
  events: PartyPopper,
  "beauty-fitness": Scissors,
  construction: DraftingCompass,
  "accounting-finance": Calculator,
  legal: Scale,
}

interface TradeShortcutsProps {
  onSelect: (trade: Pick<Concept, "id" | "name">) => void
}

const TradeShortcuts = ({ onSelect }: TradeShortcutsProps) => {
  const { language } = useLanguage()
  return (
    <ChipRow className="pb-1">
      {BROWSE_TRADES.map((trade, index) => {
        const TradeIcon = TRADE_ICONS[trade.id]
        const palette = avatarColors[index % avatarColors.length]
        return (
          <Pressable
            key={trade.id}
            role="button"
            onPress={() => onSelect(trade)}
            className="min-w-[72px] items-center gap-1 active:opacity-60"
          >
            <View
              aria-hidden
              className="h-14 w-14 items-center justify-center rounded-bubble"
              style={{ backgroundColor: palette?.background }}
            >
              <TradeIcon size={24} color={palette?.foreground} />
            </View>
            <Text variant="caption" weight="medium">
              {trade.name[language]}
            </Text>
          </Pressable>
        )
      })}
    </ChipRow>
  )
}

export default TradeShortcuts
