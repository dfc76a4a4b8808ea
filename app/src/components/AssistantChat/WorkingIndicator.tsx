import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import Text from "#components/Text/Text.tsx"
import { colors } from "#theme/tokens.ts"

const WorkingIndicator = () => {
  const { t } = useTranslation("coach")
  return (
    <View role="status" aria-live="polite" className="flex-row items-center gap-2">
      <ActivityIndicator aria-hidden size="small" color={colors.brand} />
      <Text color="muted">{t("working")}</Text>
    </View>
  )
}

export default WorkingIndicator
