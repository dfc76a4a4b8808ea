import Check from "lucide-react-native/icons/check"
import CheckCheck from "lucide-react-native/icons/check-check"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"

const MARKS = {
  sending: { icon: Clock, color: "muted", size: 13 },
  sent: { icon: Check, color: "muted", size: 15 },
  read: { icon: CheckCheck, color: "success", size: 15 },
} as const

const DeliveryMark = ({ status }: { status: keyof typeof MARKS }) => {
  const { t } = useTranslation("chat")
  return (
    <View accessible role="img" aria-label={t(`mark_${status}`)}>
      <Icon {...MARKS[status]} />
    </View>
  )
}

export default DeliveryMark
