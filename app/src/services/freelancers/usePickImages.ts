import { LIMITS } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { showToast } from "#components/Toast/toastStore.ts"
import { usePorts } from "#services/ServicesContext.ts"

const MAX_IMAGE_MEGABYTES = LIMITS.imageBytes / 1024 ** 2

/** Returns a function that opens the picker, and drops oversized files before they cost any data. */
export const usePickImages = () => {
  const { t } = useTranslation("freelancers")
  const { imagePicker } = usePorts()

  return async (maxCount: number) => {
    const images = await imagePicker.pickImages(maxCount).catch(() => {
      showToast(t("picker_failed"), { tone: "error" })
      return []
    })
    const acceptedImages = images.filter((image) => image.byteCount <= LIMITS.imageBytes)
    if (acceptedImages.length < images.length)
      showToast(t("image_too_large", { limit: MAX_IMAGE_MEGABYTES }), { tone: "error" })
    return acceptedImages
  }
}
