import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import ProgressBar from "#components/ProgressBar/ProgressBar.tsx"
import Text from "#components/Text/Text.tsx"
import type { QueuedUpload } from "#services/freelancers/createUploadQueue.ts"

const UploadTile = ({ upload: { image, progress } }: { upload: QueuedUpload }) => {
  const { t } = useTranslation("freelancers")
  const percent = Math.round(progress * 100)
  return (
    <View className="aspect-square justify-end overflow-hidden rounded-control bg-wash p-1.5">
      <View aria-hidden className="absolute inset-0 opacity-50">
        <Image source={image.uri} style={StyleSheet.absoluteFill} />
      </View>
      <View className="gap-0.5 rounded-tag bg-white px-2 pb-2 pt-1">
        <Text variant="caption" weight="medium" align="center">
          {`${percent}%`}
        </Text>
        <ProgressBar label={t("uploading")} value={percent} max={100} />
      </View>
    </View>
  )
}

export default UploadTile
