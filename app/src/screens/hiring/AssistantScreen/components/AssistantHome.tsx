import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import Megaphone from "lucide-react-native/icons/megaphone"
import PenTool from "lucide-react-native/icons/pen-tool"
import ShoppingBag from "lucide-react-native/icons/shopping-bag"
import Wrench from "lucide-react-native/icons/wrench"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import AssistantWelcome from "#components/AssistantChat/AssistantWelcome.tsx"
import QuickAction from "#components/AssistantChat/QuickAction.tsx"
import RecentThreads from "#components/AssistantChat/RecentThreads.tsx"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import type { SendMessage } from "#services/assistant/assistants.ts"

const EXAMPLES = [
  { key: "example_logo", icon: PenTool },
  { key: "example_photos", icon: Camera },
  { key: "example_store", icon: ShoppingBag },
  { key: "example_repair", icon: Wrench },
] as const

const AssistantHome = ({ onSend }: { onSend: SendMessage<"hire"> }) => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()

  return (
    <AssistantWelcome prompt={t("prompt")}>
      <View className="flex-row flex-wrap gap-2">
        {EXAMPLES.map(({ key, icon }) => (
          <Card
            key={key}
            variant="wash"
            padding="compact"
            onPress={() => onSend(t(key))}
            className="grow basis-2/5 gap-2"
          >
            <Icon icon={icon} color="brand" />
            <Text variant="small" weight="medium">
              {t(key)}
            </Text>
          </Card>
        ))}
      </View>
      <QuickAction
        icon={Megaphone}
        title={t("post_job")}
        description={t("post_job_description")}
        onPress={() => navigation.navigate("PostJob")}
      />
      <RecentThreads
        assistant="hire"
        onOpenHistory={() => navigation.navigate("AssistantHistory")}
      />
    </AssistantWelcome>
  )
}

export default AssistantHome
