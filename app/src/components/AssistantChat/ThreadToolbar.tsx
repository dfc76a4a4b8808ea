import History from "lucide-react-native/icons/history"
import SquarePen from "lucide-react-native/icons/square-pen"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"

interface ThreadToolbarProps {
  onOpenHistory: () => void
  onStartThread: () => void
}

const ThreadToolbar = ({ onOpenHistory, onStartThread }: ThreadToolbarProps) => {
  const { t } = useTranslation("coach")
  return (
    <View className="flex-row justify-between px-1">
      <Button
        variant="quiet"
        size="medium"
        icon={History}
        label={t("history")}
        onPress={onOpenHistory}
      />
      <Button
        variant="text"
        size="medium"
        icon={SquarePen}
        label={t("new_thread")}
        onPress={onStartThread}
      />
    </View>
  )
}

export default ThreadToolbar
