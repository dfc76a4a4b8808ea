import { NavigationContext } from "@react-navigation/native"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import { use } from "react"
import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import { ApiError } from "#services/api/ApiError.ts"

interface ErrorStateProps {
  error?: Error | null
  isOffline?: boolean
  isRetrying?: boolean
  onRetry: () => void
}

const ErrorState = ({ error, isOffline = false, isRetrying, onRetry }: ErrorStateProps) => {
  const { t } = useTranslation()
  const navigation = use(NavigationContext)
  if (isOffline)
    return (
      <EmptyState
        illustration="offline"
        title={t("offline_title")}
        message={t("offline_message")}
      />
    )
  if (error instanceof ApiError && error.status === 404)
    return (
      <EmptyState
        illustration="search"
        title={t("not_found_title")}
        message={t("not_found_message")}
        action={
          navigation?.canGoBack()
            ? { label: t("not_found_action"), onPress: navigation.goBack }
            : undefined
        }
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
