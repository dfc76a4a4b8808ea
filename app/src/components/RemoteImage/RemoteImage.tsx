import type { StoredImage } from "@sekka/contract"
import { Image, type ImageProps } from "expo-image"
import { StyleSheet, View } from "react-native"

const FADE_DURATION_MS = 150

interface RemoteImageProps extends Pick<ImageProps, "contentFit"> {
  image: StoredImage
  /** Lists show thumbnails only. The large size appears over the thumbnail once it has loaded. */
  size?: "thumbnail" | "large"
  label?: string
}

/** Fills its parent with a stored image, starting from its blurred placeholder. */
const RemoteImage = ({
  image,
  size = "thumbnail",
  contentFit = "cover",
  label,
}: RemoteImageProps) => {
  const sharedProps = {
    contentFit,
    recyclingKey: image.id,
    transition: FADE_DURATION_MS,
    style: StyleSheet.absoluteFill,
  }
  return (
    <View
      accessible={Boolean(label)}
      role={label ? "img" : undefined}
      aria-label={label}
      className="absolute inset-0"
    >
      <View aria-hidden className="flex-1">
        <Image
          {...sharedProps}
          source={image.thumbnail_url}
          placeholder={{ blurhash: image.blurhash }}
          placeholderContentFit="fill"
        />
        {size === "large" && <Image {...sharedProps} source={image.image_url} />}
      </View>
    </View>
  )
}

export default RemoteImage
