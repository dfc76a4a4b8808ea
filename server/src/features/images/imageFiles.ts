export const IMAGES_PATH = "/images"
export const IMAGE_CONTENT_TYPE = "image/webp"
export const IMAGE_SIZES = ["large", "thumbnail"] as const
export type ImageSize = (typeof IMAGE_SIZES)[number]

const FILE_KEY = /^[0-9a-f-]{36}-(large|thumbnail)\.webp$/

export const getFileKey = (imageId: string, size: ImageSize) => `${imageId}-${size}.webp`

export const isFileKey = (text: string) => FILE_KEY.test(text)
