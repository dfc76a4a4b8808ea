import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import { colors } from "#theme/tokens.ts"

interface OlderMessagesStatusProps {
  hasFailed: boolean
  onRetry: () => void
}

const OlderMessagesStatus = ({ hasFailed, onRetry }: OlderMessagesStatusProps) => {
  const { t } = useTranslation()
  return (
    <View className="min-h-20 justify-center px-4">
      {hasFailed ? (
        <Banner
          tone="error"
          message={t("load_more_failed")}
          action={{ label: t("retry"), onPress: onRetry }}
        />
      ) : (
        <ActivityIndicator aria-label={t("loading")} color={colors.brand} />
      )}
    </View>
  )
}

export default OlderMessagesStatus
