import type { Person } from "@sekka/contract"
import UserRound from "lucide-react-native/icons/user-round"
import { View } from "react-native"
import Avatar from "#components/Avatar/Avatar.tsx"
import Icon from "#components/Icon/Icon.tsx"

interface PersonAvatarProps {
  person: Pick<Person, "name" | "photo">
  size?: number
}

/** A photo, else initials, else the silhouette of an erased account. */
const PersonAvatar = ({ person: { name, photo }, size = 44 }: PersonAvatarProps) =>
  name ? (
    <Avatar name={name} imageUrl={photo?.thumbnail_url} size={size} />
  ) : (
    <View
      className="items-center justify-center rounded-full bg-wash"
      style={{ width: size, height: size }}
    >
      <Icon icon={UserRound} size={size / 2} color="muted" />
    </View>
  )

export default PersonAvatar
