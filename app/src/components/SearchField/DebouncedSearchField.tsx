import { useState } from "react"
import { useDebouncedCallback } from "use-debounce"
import SearchField from "./SearchField.tsx"

const DEBOUNCE_MS = 350

interface DebouncedSearchFieldProps {
  /** The text being searched for. When the parent changes it, it replaces the typed text. */
  searchText: string
  /** Receives the trimmed text. */
  onSearch: (text: string) => void
  placeholder: string
  maxLength: number
}

/** Holds the typed text itself, so that a keystroke renders this field and not the results. */
const DebouncedSearchField = ({
  searchText,
  onSearch,
  ...fieldProps
}: DebouncedSearchFieldProps) => {
  const [typedText, setTypedText] = useState(searchText)
  const [submittedText, setSubmittedText] = useState(searchText)
  if (searchText !== submittedText) {
    setSubmittedText(searchText)
    setTypedText(searchText)
  }

  const submitDebounced = useDebouncedCallback(() => {
    const text = typedText.trim()
    if (text === submittedText) return
    setSubmittedText(text)
    onSearch(text)
  }, DEBOUNCE_MS)

  const handleChangeText = (text: string) => {
    setTypedText(text)
    if (text === "") onSearch("")
    else submitDebounced()
  }

  return (
    <SearchField
      {...fieldProps}
      value={typedText}
      onChangeText={handleChangeText}
      onSubmitEditing={() => submitDebounced.flush()}
    />
  )
}

export default DebouncedSearchField
