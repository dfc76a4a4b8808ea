import type { FetchStatus } from "@tanstack/react-query"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import { colors } from "#theme/tokens.ts"

export interface PagingState {
  fetchStatus: FetchStatus
  hasNextPage: boolean
  isFetchNextPageError: boolean
  fetchNextPage: () => Promise<unknown>
}

const PagedListFooter = ({ query }: { query: PagingState }) => {
  const { t } = useTranslation()
  if (!query.hasNextPage) return null
  if (query.fetchStatus === "paused")
    return <Banner icon={WifiOff} message={t("load_more_offline")} className="mt-3" />
  if (query.isFetchNextPageError && query.fetchStatus === "idle") {
    const action = { label: t("retry"), onPress: () => void query.fetchNextPage() }
    return <Banner tone="error" message={t("load_more_failed")} action={action} className="mt-3" />
  }
  return (
    <View className="h-16 justify-center">
      {query.fetchStatus === "fetching" && (
        <ActivityIndicator aria-label={t("loading")} color={colors.brand} />
      )}
    </View>
  )
}

export default PagedListFooter
