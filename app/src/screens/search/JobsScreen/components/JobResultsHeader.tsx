import type { JobQuery, JobResults } from "@sekka/contract"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import Banner from "#components/Banner/Banner.tsx"
import FollowSearchButton from "#components/FollowSearchButton/FollowSearchButton.tsx"
import Text from "#components/Text/Text.tsx"
import { useIsOnline } from "#hooks/useIsOnline.ts"
import { colors } from "#theme/tokens.ts"

interface JobResultsHeaderProps {
  results: JobResults
  isFiltered: boolean
  isUpdating: boolean
  followableQuery?: JobQuery
}

const JobResultsHeader = ({
  results,
  isFiltered,
  isUpdating,
  followableQuery,
}: JobResultsHeaderProps) => {
  const { t } = useTranslation("search")
  const isOnline = useIsOnline()
  const { count, is_count_capped: isCapped } = results

  const getTitle = () => {
    if (!isFiltered) return t("newest")
    if (isUpdating) return t("searching")
    if (count === 0) return t("only_related")
    return isCapped ? t("job_count_capped", { limit: count }) : t("job_count", { count })
  }

  return (
    <>
      {!isOnline && <Banner icon={WifiOff} message={t("offline_results")} className="mb-1" />}
      <View className="-mt-1 mb-1 min-h-11 flex-row flex-wrap content-center items-center justify-between">
        <View className="flex-row items-center gap-2">
          <Text role="heading" aria-live="polite" variant="cardTitle">
            {getTitle()}
          </Text>
          {isUpdating && <ActivityIndicator aria-hidden size="small" color={colors.brand} />}
        </View>
        {followableQuery && isOnline && (
          <FollowSearchButton query={followableQuery} variant="text" className="-mx-3" />
        )}
      </View>
    </>
  )
}

export default JobResultsHeader
