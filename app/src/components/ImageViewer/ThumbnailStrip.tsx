import type { PortfolioItem } from "@sekka/contract"
import { clsx } from "clsx"
import { clamp } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import RemoteImage from "#components/RemoteImage/RemoteImage.tsx"

const VISIBLE_COUNT = 5

interface ThumbnailStripProps {
  items: PortfolioItem[]
  activeIndex: number
  onSelect: (index: number) => void
}

/** The thumbnails around the active image. */
const ThumbnailStrip = ({ items, activeIndex, onSelect }: ThumbnailStripProps) => {
  const { t } = useTranslation("freelancers")
  const lastStartIndex = Math.max(0, items.length - VISIBLE_COUNT)
  const startIndex = clamp(activeIndex - Math.floor(VISIBLE_COUNT / 2), 0, lastStartIndex)

  return (
    <View className="flex-row justify-center gap-2 pb-4">
      {items.slice(startIndex, startIndex + VISIBLE_COUNT).map((item, offset) => {
        const index = startIndex + offset
        return (
          <Pressable
            key={item.id}
            role="button"
            aria-label={t("sample_number", { number: index + 1 })}
            onPress={() => onSelect(index)}
            className={clsx(
              "h-[52px] w-[52px] overflow-hidden rounded-control border-2 active:opacity-70",
              index === activeIndex ? "border-white" : "border-ink opacity-60",
            )}
          >
            <RemoteImage image={item} />
          </Pressable>
        )
      })}
    </View>
  )
}

export default ThumbnailStrip
