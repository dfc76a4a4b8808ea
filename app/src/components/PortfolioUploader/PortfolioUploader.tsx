import { PROFILE_LIMITS, type PortfolioItem } from "@sekka/contract"
import ImagePlus from "lucide-react-native/icons/image-plus"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import TileGrid from "#components/TileGrid/TileGrid.tsx"
import { usePickImages } from "#services/freelancers/usePickImages.ts"
import { usePortfolioUploads } from "#services/freelancers/usePortfolioUploads.ts"
import FailedUploadRow from "./FailedUploadRow.tsx"
import PortfolioTile from "./PortfolioTile.tsx"
import UploadTile from "./UploadTile.tsx"

interface PortfolioUploaderProps {
  /** The portfolio from `useOwnProfile`, which gains each image once it is uploaded. */
  items: PortfolioItem[]
  /** Makes the tiles checkboxes. */
  selectedIds?: readonly string[]
  onItemPress: (item: PortfolioItem) => void
}

/** The signed-in person's samples, their uploads in progress, and a tile that adds more. */
const PortfolioUploader = ({ items, selectedIds, onItemPress }: PortfolioUploaderProps) => {
  const { t } = useTranslation("freelancers")
  const pickImages = usePickImages()
  const { uploads, addImages, retryUpload, removeUpload } = usePortfolioUploads()
  const freeSlotCount = PROFILE_LIMITS.portfolioSize - items.length - uploads.length

  const handleAdd = async () => addImages(await pickImages(freeSlotCount))

  return (
    <View className="gap-3">
      <TileGrid>
        {items.map((item, index) => (
          <PortfolioTile
            key={item.id}
            item={item}
            index={index}
            isSelected={selectedIds?.includes(item.id)}
            onPress={() => onItemPress(item)}
          />
        ))}
        {uploads.map(
          (upload) => !upload.error && <UploadTile key={upload.clientId} upload={upload} />,
        )}
        {freeSlotCount > 0 && (
          <Pressable
            role="button"
            onPress={handleAdd}
            className="aspect-square items-center justify-center gap-1 rounded-control border border-dashed border-brand bg-brand-tint p-1 active:opacity-70"
          >
            <Icon icon={ImagePlus} size={26} color="brand" />
            <Text variant="caption" weight="semibold" color="brand" align="center">
              {t("add_images")}
            </Text>
          </Pressable>
        )}
      </TileGrid>
      {uploads.map(
        ({ clientId, image, error }) =>
          error && (
            <FailedUploadRow
              key={clientId}
              imageUri={image.uri}
              error={error}
              onRetry={() => retryUpload(clientId)}
              onRemove={() => removeUpload(clientId)}
            />
          ),
      )}
    </View>
  )
}

export default PortfolioUploader
