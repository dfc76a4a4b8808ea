import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"

const COLLAPSED_LINE_COUNT = 4
const MAX_UNCOLLAPSED_LENGTH = 240

const ProfileBio = ({ bio }: { bio: string }) => {
  const { t } = useTranslation("freelancers")
  const expansion = useDisclosure()
  const isCollapsed = bio.length > MAX_UNCOLLAPSED_LENGTH && !expansion.isOpen
  return (
    <View>
      <Text isUserText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {bio}
      </Text>
      {isCollapsed && (
        <Button
          variant="text"
          size="medium"
          label={t("read_more")}
          onPress={expansion.open}
          className="-mb-3 -ms-3 self-start"
        />
      )}
    </View>
  )
}

export default ProfileBio
