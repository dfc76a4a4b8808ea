import Star from "lucide-react-native/icons/star"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import { STAR_VALUES } from "./StarRating.tsx"

interface StarRatingInputProps {
  /** 0 while nothing is chosen. */
  value: number
  onChange: (value: number) => void
}

const StarRatingInput = ({ value, onChange }: StarRatingInputProps) => {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t("rating")} className="flex-row justify-center">
      {STAR_VALUES.map((starValue) => (
        <Pressable
          key={starValue}
          role="radio"
          aria-checked={starValue === value}
          aria-label={t("stars", { count: starValue })}
          onPress={() => onChange(starValue)}
          className="h-12 w-12 items-center justify-center active:opacity-60"
        >
          <Icon
            icon={Star}
            size={34}
            strokeWidth={1.5}
            isFilled={starValue <= value}
            color={starValue <= value ? "star" : "control"}
          />
        </Pressable>
      ))}
    </View>
  )
}

export default StarRatingInput
