import type { OwnProfile } from "@sekka/contract"
import Camera from "lucide-react-native/icons/camera"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import ProgressBar from "#components/ProgressBar/ProgressBar.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { isTransientError } from "#services/api/ApiError.ts"
import { usePhotoMutations } from "#services/freelancers/useOwnProfile.ts"
import { usePickImages } from "#services/freelancers/usePickImages.ts"

const PhotoField = ({ profile }: { profile: OwnProfile }) => {
  const { t } = useTranslation("freelancers")
  const pickImages = usePickImages()
  const removalSheet = useDisclosure()
  const { upload, removal } = usePhotoMutations()
  const [progress, setProgress] = useState(0)

  const handlePick = async () => {
    const [image] = await pickImages(1)
    if (!image) return
    setProgress(0)
    upload.mutate({ file: image.file, onProgress: setProgress })
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={profile} size={64} />
        <Button
          variant="outline"
          size="medium"
          icon={Camera}
          label={t(profile.photo ? "photo_change" : "photo_add")}
          isLoading={upload.isPending}
          onPress={handlePick}
          className="shrink"
        />
        {profile.photo && (
          <IconButton
            icon={Trash}
            size={20}
            color="muted"
            label={t("photo_remove")}
            onPress={removalSheet.open}
          />
        )}
      </View>
      {upload.isPending && (
        <ProgressBar label={t("uploading")} value={Math.round(progress * 100)} max={100} />
      )}
      {upload.isError && (
        <Banner
          tone="error"
          message={upload.error.message}
          action={
            isTransientError(upload.error)
              ? { label: t("retry"), onPress: () => upload.mutate(upload.variables) }
              : undefined
          }
        />
      )}
      <ConfirmSheet
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title={t("photo_remove_title")}
        confirmLabel={t("remove")}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate({}, { onSuccess: removalSheet.close })}
      />
    </View>
  )
}

export default PhotoField
