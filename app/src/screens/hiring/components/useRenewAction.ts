import { POST_LIMITS, type JobPost } from "@sekka/contract"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import { useTranslation } from "react-i18next"
import { showToast } from "#components/Toast/toastStore.ts"
import { usePostMutation } from "#services/hiring/posts.ts"

/** Props for a button or menu item that renews an open post or reopens a closed one. */
export const useRenewAction = (post: JobPost) => {
  const { t } = useTranslation("hiring")
  const days = POST_LIMITS.lifetimeDays
  const renewal = usePostMutation("renewJobPost", {
    onSuccess: () => showToast(t("post_renewed", { days })),
  })
  return {
    icon: RotateCw,
    label: post.status === "open" ? t("renew_post", { days }) : t("reopen_post"),
    // A list recycles this hook's component for other posts while the request is pending.
    isLoading: renewal.isPending && renewal.variables.params.id === post.id,
    onPress: () => renewal.mutate({ params: { id: post.id } }),
  }
}
