import RotateCw from "lucide-react-native/icons/rotate-cw"
import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"

interface ErrorStateProps {
  error?: Error | null
  isOffline?: boolean
  isRetrying?: boolean
  onRetry: () => void
}

const ErrorState = ({ error, isOffline = false, isRetrying, onRetry }: ErrorStateProps) => {
  const { t } = useTranslation()
  if (isOffline)
    return (
      <EmptyState
        illustration="offline"
        title={t("offline_title")}
        message={t("offline_message")}
      />
    )
  return (
    <EmptyState
      illustration="error"
      title={t("error_title")}
      message={error?.message ?? t("error_message")}
      action={{
        label: t("retry"),
        icon: RotateCw,
        variant: "outline",
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  )
}

export default ErrorState
