import { useNavigation } from "@react-navigation/native"
import type { Job } from "@sekka/contract"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Avatar from "#components/Avatar/Avatar.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"

const PastedJobHeading = ({ job: { id: jobId, title, company } }: { job: Job }) => {
  const { t } = useTranslation("pasted")
  const navigation = useNavigation()

  return (
    <View className="flex-row items-center gap-1">
      <Pressable
        role="button"
        aria-label={t("open_job", { title })}
        onPress={() => navigation.navigate("JobDetail", { jobId })}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar name={company ?? title} shape="square" />
        <View className="flex-1">
          <Text variant="cardTitle" isUserText align="start" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color="brand">
            {t("read_ad")}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={Pencil}
        size={20}
        label={t("correct_job", { title })}
        onPress={() => navigation.navigate("EditPastedJob", { jobId })}
      />
    </View>
  )
}

export default PastedJobHeading
