import { View } from "react-native"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"

interface SuggestionChipsProps<Suggestion> {
  suggestions: readonly Suggestion[]
  onSelect: (suggestion: Suggestion) => void
}

/** The next things to tap, pinned above the composer. */
const SuggestionChips = <Suggestion extends { label: string }>({
  suggestions,
  onSelect,
}: SuggestionChipsProps<Suggestion>) => {
  if (suggestions.length === 0) return null
  return (
    <View testID="suggestions" className="-mb-1 border-t border-hairline px-4 pt-1">
      <ChipRow>
        {suggestions.map((suggestion, index) => (
          <Chip key={index} label={suggestion.label} onPress={() => onSelect(suggestion)} />
        ))}
      </ChipRow>
    </View>
  )
}

export default SuggestionChips
