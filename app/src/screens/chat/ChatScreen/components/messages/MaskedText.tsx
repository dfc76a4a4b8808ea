import type { ContactRange } from "@sekka/contract"
import { clsx } from "clsx"
import Lock from "lucide-react-native/icons/lock"
import { Fragment } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import type { ColorName } from "#theme/tokens.ts"
import { getUserTextDirection } from "#utils/textDirection.ts"

interface MaskedTextProps {
  text: string
  masks: ContactRange[]
  color: ColorName
}

/** Draws each mask as a label that says what kind of contact it hides. */
const MaskedText = ({ text, masks, color }: MaskedTextProps) => {
  const { t } = useTranslation("chat")
  const { language, direction } = useLanguage()
  const isReversed = getUserTextDirection(text, language) !== direction

  const renderSegment = (start: number | undefined, end?: number) => {
    const segment = text.slice(start, end).trim()
    return segment ? (
      <Text isUserText selectable color={color} className="max-w-full">
        {segment}
      </Text>
    ) : null
  }

  return (
    <View
      className={clsx(
        "flex-wrap items-center gap-x-1.5 gap-y-0.5",
        isReversed ? "flex-row-reverse" : "flex-row",
      )}
    >
      {masks.map(({ kind, start }, index) => (
        <Fragment key={start}>
          {renderSegment(masks[index - 1]?.end, start)}
          <View className="flex-row items-center gap-1 rounded-tag bg-white px-2 py-0.5">
            <Icon icon={Lock} size={12} />
            <Text variant="caption" weight="medium">
              {t(`hidden_${kind}`)}
            </Text>
          </View>
        </Fragment>
      ))}
      {renderSegment(masks.at(-1)?.end)}
    </View>
  )
}

export default MaskedText
