import type { FallbackProps } from "react-error-boundary"
import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"

const CrashScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation("shell")
  return (
    <EmptyState
      illustration="error"
      title={t("crash_title")}
      message={t("crash_message")}
      action={{ label: t("crash_action"), onPress: resetErrorBoundary }}
    />
  )
}

export default CrashScreen
