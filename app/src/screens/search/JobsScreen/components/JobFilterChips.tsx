import { GOVERNORATE_NAMES, type QueryChip } from "@sekka/contract"
import House from "lucide-react-native/icons/house"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import MapPin from "lucide-react-native/icons/map-pin"
import Shapes from "lucide-react-native/icons/shapes"
import Wallet from "lucide-react-native/icons/wallet"
import { useTranslation } from "react-i18next"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import GovernorateSheet from "#components/GovernoratePicker/GovernorateSheet.tsx"
import SkillSheet from "#components/SkillPicker/SkillSheet.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import type { JobSearch } from "#services/search/useJobResults.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"

interface JobFilterChipsProps {
  search: JobSearch
  /** What was understood from the typed text. */
  typedChips: QueryChip[]
  onChange: (changes: JobSearch) => void
}

/** The filters in effect, typed or chosen, followed by those that can still be added. */
const JobFilterChips = ({ search, typedChips, onChange }: JobFilterChipsProps) => {
  const { skill, city, isRemote, fitsRate, removedChipIds = [] } = search
  const { t } = useTranslation("search")
  const { language } = useLanguage()
  const homeCity = useCurrentUser().city
  const sheets = useSheetGroup<"skill" | "city">()

  const keptChips = typedChips.filter(({ id }) => !removedChipIds.includes(id))
  const isRemoteTyped = keptChips.some(({ id }) => id === "remote")
  const activeFilters = [
    ...keptChips.map(({ id, label }) => ({
      label: label[language],
      removal: { removedChipIds: [...removedChipIds, id] },
    })),
    skill && { label: skill.name[language], removal: { skill: undefined } },
    city && { label: GOVERNORATE_NAMES[city][language], removal: { city: undefined } },
    isRemote && { label: t("remote"), removal: { isRemote: undefined } },
    fitsRate && { label: t("fits_rate"), removal: { fitsRate: undefined } },
  ].filter((filter) => filter !== undefined)

  return (
    <>
      {/* The key scrolls the row back to its start, where a new filter appears. */}
      <ChipRow key={activeFilters.length}>
        {activeFilters.map(({ label, removal }, index) => (
          <Chip key={`${index} ${label}`} label={label} onRemove={() => onChange(removal)} />
        ))}
        {homeCity && !city && !isRemote && (
          <Chip
            icon={LocateFixed}
            label={t("near_me")}
            onPress={() => onChange({ city: homeCity })}
          />
        )}
        {!isRemote && !isRemoteTyped && (
          <Chip
            icon={House}
            label={t("remote")}
            onPress={() => onChange({ isRemote: true, city: undefined })}
          />
        )}
        {!skill && <Chip icon={Shapes} label={t("skill")} onPress={() => sheets.open("skill")} />}
        {!city && <Chip icon={MapPin} label={t("city")} onPress={() => sheets.open("city")} />}
        {!fitsRate && (
          <Chip icon={Wallet} label={t("fits_rate")} onPress={() => onChange({ fitsRate: true })} />
        )}
      </ChipRow>

      <SkillSheet
        {...sheets.getProps("skill")}
        onSelect={(concept) => onChange({ skill: concept })}
      />
      <GovernorateSheet
        {...sheets.getProps("city")}
        value={city ?? null}
        // Remote work has no place, so each of the two filters replaces the other.
        onChange={(id) => onChange({ city: id, isRemote: undefined })}
      />
    </>
  )
}

export default JobFilterChips
