import type { PortfolioItem } from "@sekka/contract"
import { clsx } from "clsx"
import Check from "lucide-react-native/icons/check"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import RemoteImage from "#components/RemoteImage/RemoteImage.tsx"
import Tag from "#components/Tag/Tag.tsx"

interface PortfolioTileProps {
  item: PortfolioItem
  index: number
  /** Undefined when a tap edits the sample instead of choosing it. */
  isSelected: boolean | undefined
  onPress: () => void
}

const PortfolioTile = ({ item, index, isSelected, onPress }: PortfolioTileProps) => {
  const { t } = useTranslation("freelancers")
  const isEditable = isSelected === undefined
  return (
    <Pressable
      role={isEditable ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={item.caption || t("sample_number", { number: index + 1 })}
      onPress={onPress}
      className="aspect-square overflow-hidden rounded-control bg-wash active:opacity-70"
    >
      <RemoteImage image={item} />
      {isSelected && (
        <View className="absolute inset-0 rounded-control border-[3px] border-brand" />
      )}
      <View
        className={clsx(
          "absolute end-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full border",
          isSelected ? "border-white bg-brand" : "border-border bg-white",
        )}
      >
        {isEditable ? (
          <Icon icon={Pencil} size={12} />
        ) : (
          <Icon icon={Check} size={14} strokeWidth={3} color="white" />
        )}
      </View>
      {isEditable && index === 0 && (
        <Tag label={t("cover")} className="absolute bottom-1.5 start-1.5" />
      )}
    </Pressable>
  )
}

export default PortfolioTile
