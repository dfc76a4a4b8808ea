import { formatNumber, LIMITS } from "@sekka/contract"
import clsx from "clsx"
import SendHorizontal from "lucide-react-native/icons/send-horizontal"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import FieldError from "#components/FieldError/FieldError.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Input from "#components/Input/Input.tsx"
import { useGrowingHeight } from "#components/Input/useGrowingHeight.ts"

const MIN_INPUT_HEIGHT = 46
const MAX_INPUT_HEIGHT = 124

const styles = StyleSheet.create({ input: { paddingVertical: 11 } })

interface ComposerProps {
  value: string
  onChangeText: (text: string) => void
  /** Receives the trimmed text. The caller clears `value`, so a failed send loses nothing. */
  onSend: (text: string) => void
  /** Also the input's accessible name. */
  placeholder: string
  isSending?: boolean
  /** Disables the composer and says why. */
  disabledNotice?: string | null
  lengthLimit?: number
}

const Composer = ({
  value,
  onChangeText,
  onSend,
  placeholder,
  isSending = false,
  disabledNotice,
  lengthLimit = LIMITS.messageLength,
}: ComposerProps) => {
  const { t } = useTranslation()
  const { heightStyle, handleContentSizeChange } = useGrowingHeight(
    value,
    MIN_INPUT_HEIGHT,
    MAX_INPUT_HEIGHT,
  )
  const text = value.trim()
  const isDisabled = Boolean(disabledNotice)
  const isTooLong = text.length > lengthLimit

  return (
    <View className="gap-2 bg-white px-4 pb-3 pt-2">
      {disabledNotice ? <Banner icon={WifiOff} message={disabledNotice} /> : null}
      {isTooLong && (
        <FieldError message={t("text_too_long", { limit: formatNumber(lengthLimit) })} />
      )}
      <View className="flex-row items-end gap-2">
        <View
          className={clsx(
            "flex-1 flex-row rounded-control border border-border px-3.5",
            isDisabled ? "bg-wash" : "bg-white",
          )}
        >
          <Input
            multiline
            aria-label={placeholder}
            aria-disabled={isDisabled}
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            editable={!isDisabled}
            onContentSizeChange={handleContentSizeChange}
            style={[styles.input, heightStyle]}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          isMirrored
          size={20}
          variant="primary"
          label={t("send")}
          isLoading={isSending}
          isDisabled={isDisabled || isTooLong || text === ""}
          onPress={() => onSend(text)}
        />
      </View>
    </View>
  )
}

export default Composer
