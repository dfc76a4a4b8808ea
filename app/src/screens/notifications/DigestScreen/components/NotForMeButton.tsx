import EyeOff from "lucide-react-native/icons/eye-off"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"

interface NotForMeButtonProps {
  jobTitle: string
  onPress: () => void
}

/** Smaller than any Button, to sit on a job card's caption line. */
const NotForMeButton = ({ jobTitle, onPress }: NotForMeButtonProps) => {
  const { t } = useTranslation("notifications")
  return (
    <Pressable
      role="button"
      aria-label={t("not_for_me_label", { title: jobTitle })}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-1.5 px-3 active:opacity-60"
    >
      <Icon icon={EyeOff} size={15} color="muted" />
      <Text variant="caption" weight="semibold" color="muted">
        {t("not_for_me")}
      </Text>
    </Pressable>
  )
}

export default NotForMeButton
