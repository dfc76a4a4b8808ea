import Star from "lucide-react-native/icons/star"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"

export const STAR_VALUES = [1, 2, 3, 4, 5]

interface StarRatingProps {
  value: number
  /** "average" is one star and the figure; "stars" draws all five. */
  variant?: "average" | "stars"
  /** Follows the rating, such as "(23 reviews)". */
  caption?: string
  size?: number
}

const StarRating = ({ value, variant = "average", caption, size = 14 }: StarRatingProps) => {
  const { t } = useTranslation()
  const figure = variant === "average" ? value.toFixed(1) : String(value)
  return (
    <View className="flex-row flex-wrap items-start gap-x-1.5">
      <View
        accessible
        role="img"
        aria-label={t("rating_value", { value: figure })}
        className="min-h-[18px] flex-row items-center gap-[3px]"
      >
        {variant === "stars" ? (
          STAR_VALUES.map((starValue) => (
            <Icon
              key={starValue}
              icon={Star}
              isFilled
              size={size}
              color={starValue <= Math.round(value) ? "star" : "hairline"}
            />
          ))
        ) : (
          <>
            <Icon icon={Star} isFilled size={size} color="star" />
            <Text variant="caption" weight="semibold">
              {figure}
            </Text>
          </>
        )}
      </View>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </View>
  )
}

export default StarRating
