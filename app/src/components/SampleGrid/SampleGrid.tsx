import type { PortfolioItem } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import RemoteImage from "#components/RemoteImage/RemoteImage.tsx"
import TileGrid from "#components/TileGrid/TileGrid.tsx"

interface SampleGridProps {
  items: PortfolioItem[]
  aspectRatio?: number
  onItemPress: (item: PortfolioItem) => void
}

const SampleGrid = ({ items, aspectRatio = 1.25, onItemPress }: SampleGridProps) => {
  const { t } = useTranslation("freelancers")
  return (
    <TileGrid>
      {/* Index keys let a recycled list row reuse its image views. */}
      {items.map((item, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={item.caption || t("sample_number", { number: index + 1 })}
          onPress={() => onItemPress(item)}
          className="overflow-hidden rounded-control bg-wash active:opacity-70"
          style={{ aspectRatio }}
        >
          <RemoteImage image={item} />
        </Pressable>
      ))}
    </TileGrid>
  )
}

export default SampleGrid
