import { Image } from "expo-image"
import { StyleSheet, View } from "react-native"
import Text from "#components/Text/Text.tsx"
import { getAvatarColors, getInitials } from "./initials.ts"

interface AvatarProps {
  name: string
  imageUrl?: string | null
  /** People are round; employers are square. */
  shape?: "round" | "square"
  size?: number
}

const Avatar = ({ name, imageUrl, shape = "round", size = 44 }: AvatarProps) => {
  const palette = getAvatarColors(name)
  const borderRadius = shape === "round" ? size / 2 : size * 0.27
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius, backgroundColor: palette?.background }}
    >
      <Text
        weight="bold"
        align="center"
        allowFontScaling={false}
        style={{ color: palette?.foreground, fontSize: size * 0.35, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
      {imageUrl ? (
        <Image source={imageUrl} recyclingKey={imageUrl} alt="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  )
}

export default Avatar
