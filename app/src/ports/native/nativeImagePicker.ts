import { openPicker, type Image } from "react-native-image-crop-picker"
import type { ImagePicker, PickedImage } from "#ports/AppPorts.ts"

// Shrinking on the device saves mobile data, and converts HEIC, which the server cannot read.
const MAX_SIDE_PIXELS = 2048
const JPEG_QUALITY = 0.85

const isCancellation = (error: unknown) =>
  error instanceof Error && "code" in error && error.code === "E_PICKER_CANCELLED"

const toPickedImage = ({ path, size, mime }: Image): PickedImage => {
  // iOS gives a bare path and Android a file URI.
  const uri = path.startsWith("/") ? `file://${path}` : path
  return { uri, byteCount: size, file: { uri, name: "image.jpg", type: mime } }
}

export const nativeImagePicker: ImagePicker = {
  pickImages: async (maxCount) => {
    try {
      const selection = await openPicker({
        mediaType: "photo",
        multiple: maxCount > 1,
        maxFiles: maxCount,
        forceJpg: true,
        compressImageMaxWidth: MAX_SIDE_PIXELS,
        compressImageMaxHeight: MAX_SIDE_PIXELS,
        compressImageQuality: JPEG_QUALITY,
      })
      // Android's picker does not enforce maxFiles.
      return [selection].flat().slice(0, maxCount).map(toPickedImage)
    } catch (error) {
      if (isCancellation(error)) return []
      throw error
    }
  },
}
