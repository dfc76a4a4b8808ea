import { useNavigation } from "@react-navigation/native"
import ArrowRight from "lucide-react-native/icons/arrow-right"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"

/** Invites the person to fill in About me. `title` says what they get for it. */
const AboutMePrompt = ({ title }: { title: string }) => {
  const { t } = useTranslation("trackers")
  const navigation = useNavigation()
  return (
    <Card
      variant="tinted"
      padding="compact"
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate("AboutMe")}
    >
      <View className="flex-1 ps-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {t("about_prompt_message")}
        </Text>
      </View>
      <Icon icon={ArrowRight} isMirrored color="brand" />
    </Card>
  )
}

export default AboutMePrompt
