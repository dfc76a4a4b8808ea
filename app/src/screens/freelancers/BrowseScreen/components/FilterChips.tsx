import { GOVERNORATE_NAMES, type RecognizedFilter } from "@sekka/contract"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import Star from "lucide-react-native/icons/star"
import { useTranslation } from "react-i18next"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import GovernorateSheet from "#components/GovernoratePicker/GovernorateSheet.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import SkillSheet from "#components/SkillPicker/SkillSheet.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useLanguage } from "#hooks/useLanguage.ts"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import type { BrowseSearch } from "../useBrowseSearch.ts"
import FiltersForm from "./FiltersForm.tsx"

interface FilterChipsProps {
  search: BrowseSearch
  recognized: RecognizedFilter[]
}

/** The filters in effect, typed or chosen, followed by those that can still be added. */
const FilterChips = ({ search, recognized }: FilterChipsProps) => {
  const { choices, area, setText, setArea, updateChoices } = search
  const {
    skill,
    city,
    min_price: minPrice = null,
    max_price: maxPrice = null,
    min_rating: minRating,
  } = choices
  const { t } = useTranslation("freelancers")
  const { language } = useLanguage()
  const { formatPay } = useFormatters()
  const sheets = useSheetGroup<"filters" | "skill" | "city">()

  const isRecognized = (kind: RecognizedFilter["kind"]) =>
    recognized.some((filter) => filter.kind === kind)
  const priceLabel = formatPay({
    budget_min: minPrice,
    budget_max: maxPrice,
    currency: "EGP",
    pay_period: null,
  })
  const handleOpenFilters = () => sheets.open("filters")

  return (
    <>
      <ChipRow>
        <Chip
          icon={SlidersHorizontal}
          isLabelHidden
          label={t("filters")}
          onPress={handleOpenFilters}
        />
        {area && <Chip label={t(`area_${area}`)} onRemove={() => setArea(undefined)} />}
        {recognized.map(({ id, label, remaining_text: remainingText }) => (
          <Chip key={id} label={label[language]} onRemove={() => setText(remainingText)} />
        ))}
        {skill && (
          <Chip label={skill.name[language]} onRemove={() => updateChoices({ skill: undefined })} />
        )}
        {city && (
          <Chip
            label={GOVERNORATE_NAMES[city][language]}
            onRemove={() => updateChoices({ city: undefined })}
          />
        )}
        {priceLabel !== null && (
          <Chip
            label={priceLabel}
            onRemove={() => updateChoices({ min_price: undefined, max_price: undefined })}
          />
        )}
        {minRating !== undefined && (
          <Chip
            icon={Star}
            label={t("rating_from", { rating: minRating })}
            onRemove={() => updateChoices({ min_rating: undefined })}
          />
        )}

        {!skill && !isRecognized("skill") && (
          <Chip label={t("skill")} onPress={() => sheets.open("skill")} />
        )}
        {!city && !isRecognized("city") && (
          <Chip label={t("governorate")} onPress={() => sheets.open("city")} />
        )}
        {priceLabel === null && <Chip label={t("price")} onPress={handleOpenFilters} />}
        {minRating === undefined && <Chip label={t("rating")} onPress={handleOpenFilters} />}
      </ChipRow>

      <SkillSheet
        {...sheets.getProps("skill")}
        onSelect={(concept) => updateChoices({ skill: concept })}
      />
      <GovernorateSheet
        {...sheets.getProps("city")}
        value={city ?? null}
        onChange={(id) => updateChoices({ city: id })}
      />
      <Sheet {...sheets.getProps("filters")} title={t("filters")}>
        <FiltersForm
          choices={choices}
          isSkillTyped={isRecognized("skill")}
          isCityTyped={isRecognized("city")}
          onApply={(newChoices) => {
            sheets.close()
            updateChoices(newChoices)
          }}
        />
      </Sheet>
    </>
  )
}

export default FilterChips
