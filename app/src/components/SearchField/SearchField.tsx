import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import Icon from "#components/Icon/Icon.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import type { InputProps } from "#components/Input/Input.tsx"
import TextField from "#components/TextField/TextField.tsx"

interface SearchFieldProps extends InputProps {
  value: string
  onChangeText: (text: string) => void
  /** Also the field's accessible name. */
  placeholder: string
  className?: string
}

const SearchField = (props: SearchFieldProps) => {
  const { t } = useTranslation()
  return (
    <TextField
      label={props.placeholder}
      isLabelHidden
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon icon={Search} size={18} color="brand" />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon={X}
            size={18}
            color="muted"
            label={t("clear_search")}
            onPress={() => props.onChangeText("")}
            className="-me-3"
          />
        )
      }
      {...props}
    />
  )
}

export default SearchField
