import { Image } from "expo-image"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import FieldError from "#components/FieldError/FieldError.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import type { ApiError } from "#services/api/ApiError.ts"

/** The server would refuse the same file again. */
const FILE_ERROR_CODES = ["unsupported_image", "damaged_image", "too_large"]

interface FailedUploadRowProps {
  imageUri: string
  error: ApiError
  onRetry: () => void
  onRemove: () => void
}

const FailedUploadRow = ({ imageUri, error, onRetry, onRemove }: FailedUploadRowProps) => {
  const { t } = useTranslation("freelancers")
  return (
    <View className="flex-row items-center rounded-control border border-hairline py-2 ps-2">
      <View aria-hidden className="h-12 w-12 overflow-hidden rounded-tag bg-wash">
        <Image source={imageUri} style={StyleSheet.absoluteFill} />
      </View>
      <View className="flex-1 ps-2">
        <FieldError message={error.message} />
      </View>
      {!FILE_ERROR_CODES.includes(error.code) && (
        <IconButton
          icon={RotateCw}
          size={20}
          color="brand"
          label={t("upload_retry")}
          onPress={onRetry}
        />
      )}
      <IconButton icon={X} size={20} color="muted" label={t("upload_discard")} onPress={onRemove} />
    </View>
  )
}

export default FailedUploadRow
