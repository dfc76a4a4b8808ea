import type { Concept } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Checkbox from "#components/Checkbox/Checkbox.tsx"
import ErrorState from "#components/ErrorState/ErrorState.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import SearchField from "#components/SearchField/SearchField.tsx"
import Skeleton from "#components/Skeleton/Skeleton.tsx"
import SkeletonGroup from "#components/Skeleton/SkeletonGroup.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { useSkillSearch } from "#services/skills/useSkillSearch.ts"

const MAX_QUERY_LENGTH = 80

const SKELETON = (
  <SkeletonGroup className="gap-8 py-4">
    <Skeleton className="h-4 w-1/2" />
    <Skeleton className="h-4 w-2/3" />
    <Skeleton className="h-4 w-2/5" />
  </SkeletonGroup>
)

interface SkillPickerProps {
  onSelect: (concept: Concept) => void
  /** Turns the rows into checkboxes, for choosing several. */
  selectedIds?: readonly string[]
  maxCount?: number
}

/** A search over the vocabulary's occupations and skills. Its parent scrolls it. */
const SkillPicker = ({ onSelect, selectedIds, maxCount = Infinity }: SkillPickerProps) => {
  const { t } = useTranslation()
  const { language } = useLanguage()
  const [text, setText] = useState("")
  const query = useSkillSearch(text)
  const isFull = (selectedIds?.length ?? 0) >= maxCount

  const renderRow = (concept: Concept) => {
    const label = concept.name[language]
    if (!selectedIds)
      return (
        <ListRow
          key={concept.id}
          label={label}
          hasDivider
          hasChevron={false}
          onPress={() => onSelect(concept)}
        />
      )
    const isChecked = selectedIds.includes(concept.id)
    return (
      <Checkbox
        key={concept.id}
        label={label}
        isChecked={isChecked}
        isDisabled={isFull && !isChecked}
        onChange={() => onSelect(concept)}
      />
    )
  }

  const renderResults = ({ items }: { items: Concept[] }) =>
    items.length > 0 ? (
      <View>{items.map(renderRow)}</View>
    ) : (
      <Text color="muted" align="center" className="p-6">
        {t("skill_no_match")}
      </Text>
    )

  return (
    <View className="gap-2">
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t("skill_search")}
        maxLength={MAX_QUERY_LENGTH}
      />
      {isFull && <Banner message={t("skill_limit", { limit: maxCount })} />}
      {query.isPaused ? (
        <ErrorState isOffline onRetry={query.refetch} />
      ) : (
        <QueryView query={query} skeleton={SKELETON}>
          {renderResults}
        </QueryView>
      )}
    </View>
  )
}

export default SkillPicker
