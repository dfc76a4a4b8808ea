import { useNavigation } from "@react-navigation/native"
import type { JobQuery } from "@sekka/contract"
import Wallet from "lucide-react-native/icons/wallet"
import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import FollowSearchButton from "#components/FollowSearchButton/FollowSearchButton.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import { useApiQuery } from "#services/api/useApiQuery.ts"

interface NoJobsProps {
  isFiltered: boolean
  isFilteredByRate: boolean
  followableQuery?: JobQuery
  onReset: () => void
}

const NoJobs = ({ isFiltered, isFilteredByRate, followableQuery, onReset }: NoJobsProps) => {
  const { t } = useTranslation("search")
  const navigation = useNavigation()
  const profile = useApiQuery("getOwnProfile", {}, { enabled: isFilteredByRate })

  if (profile.isLoading) return <ListSkeleton />

  if (isFilteredByRate && profile.data?.rate_egp === null) {
    return (
      <EmptyState
        illustration="search"
        icon={Wallet}
        title={t("no_rate_title")}
        message={t("no_rate_message")}
        action={{ label: t("no_rate_action"), onPress: () => navigation.navigate("ProfileEditor") }}
      />
    )
  }

  if (!isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={t("no_jobs_title")}
        message={t("no_jobs_message")}
        action={{ label: t("no_jobs_action"), onPress: () => navigation.navigate("PasteJob") }}
      />
    )
  }

  return (
    <EmptyState
      illustration="search"
      title={t("no_match_title")}
      message={t("no_match_message")}
      action={{ label: t("no_match_action"), onPress: onReset }}
    >
      {followableQuery && <FollowSearchButton query={followableQuery} />}
    </EmptyState>
  )
}

export default NoJobs
