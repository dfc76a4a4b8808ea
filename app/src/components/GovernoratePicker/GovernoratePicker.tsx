import { GOVERNORATE_NAMES, type GovernorateId } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import RadioRow from "#components/RadioRow/RadioRow.tsx"
import SearchField from "#components/SearchField/SearchField.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { searchGovernorates } from "./searchGovernorates.ts"

export interface GovernoratePickerProps {
  value: GovernorateId | null | undefined
  onChange: (id: GovernorateId) => void
  /** A first row that stands for no governorate, such as "Anywhere in Egypt". */
  emptyOption?: { label: string; onSelect: () => void }
}

/** A search field over the 27 governorates. Its parent scrolls it. */
const GovernoratePicker = ({ value, onChange, emptyOption }: GovernoratePickerProps) => {
  const { t } = useTranslation()
  const { language } = useLanguage()
  const [query, setQuery] = useState("")
  const matches = searchGovernorates(query)

  return (
    <View className="gap-2">
      <SearchField value={query} onChangeText={setQuery} placeholder={t("governorate_search")} />
      <View role="radiogroup" aria-label={t("governorate")}>
        {emptyOption && query === "" && (
          <RadioRow
            hasDivider
            label={emptyOption.label}
            isSelected={!value}
            onPress={emptyOption.onSelect}
          />
        )}
        {matches.map(({ id, town }) => (
          <RadioRow
            key={id}
            hasDivider
            label={GOVERNORATE_NAMES[id][language]}
            description={town?.[language]}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="muted" align="center" className="p-6">
          {t("governorate_no_match")}
        </Text>
      )}
    </View>
  )
}

export default GovernoratePicker
