import { useNavigation } from "@react-navigation/native"
import type { SavedSearchInput } from "@sekka/contract"
import { noop } from "es-toolkit"
import BellPlus from "lucide-react-native/icons/bell-plus"
import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import {
  isSameSearch,
  useFollowSearch,
  useSavedSearches,
} from "#services/notifications/useSavedSearches.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"

interface FollowSearchButtonProps extends SavedSearchInput {
  /** "text" suits a row beside a result count. */
  variant?: "outline" | "text"
  className?: string
}

/** "Tell me about new ones". Once the search is followed, it leads to the followed searches. */
const FollowSearchButton = ({
  text,
  query,
  variant = "outline",
  className,
}: FollowSearchButtonProps) => {
  const { t } = useTranslation("notifications")
  const navigation = useNavigation()
  const user = useCurrentUser()
  const searches = useSavedSearches().data ?? []
  const { followSearch, isPending } = useFollowSearch()

  const input = { query, text: text?.trim() || undefined }
  const isFollowing = user.digest_on && searches.some((search) => isSameSearch(search, input))

  // The mutation reports its own failure.
  const handleFollow = () => followSearch(input).then(() => showToast(t("search_followed")), noop)

  return (
    <Button
      variant={variant}
      size="medium"
      icon={isFollowing ? Check : BellPlus}
      label={t(isFollowing ? "following" : "follow")}
      isLoading={isPending}
      onPress={isFollowing ? () => navigation.navigate("SavedSearches") : handleFollow}
      className={className}
    />
  )
}

export default FollowSearchButton
