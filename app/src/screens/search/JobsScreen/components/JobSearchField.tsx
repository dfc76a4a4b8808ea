import { MAX_SEARCH_TEXT_LENGTH } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useDebouncedCallback } from "use-debounce"
import SearchField from "#components/SearchField/SearchField.tsx"

const DEBOUNCE_MS = 400

interface JobSearchFieldProps {
  onSearch: (text: string) => void
}

/** Holds the text itself, so that a keystroke renders this field and not the list. */
const JobSearchField = ({ onSearch }: JobSearchFieldProps) => {
  const { t } = useTranslation("search")
  const [text, setText] = useState("")
  const searchAfterPause = useDebouncedCallback(onSearch, DEBOUNCE_MS)

  const handleChangeText = (newText: string) => {
    setText(newText)
    searchAfterPause(newText)
    if (newText === "") searchAfterPause.flush()
  }

  return (
    <SearchField
      value={text}
      onChangeText={handleChangeText}
      onSubmitEditing={() => searchAfterPause.flush()}
      placeholder={t("search_placeholder")}
      maxLength={MAX_SEARCH_TEXT_LENGTH}
    />
  )
}

export default JobSearchField
