import { useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import Banner from "#components/Banner/Banner.tsx"
import PendingScreen from "#components/PendingScreen/PendingScreen.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useJobPost, usePostMutation } from "#services/hiring/posts.ts"
import PostForm from "./PostForm.tsx"

interface EditPostProps {
  jobId: string
  onSaved: () => void
}

const EditPost = ({ jobId, onSaved }: EditPostProps) => {
  const { t } = useTranslation("hiring")
  const queryClient = useQueryClient()
  const query = useJobPost(jobId)
  const update = usePostMutation("updateJobPost", {
    isErrorHandled: true,
    onSuccess: (post) => {
      // The form reads the cache once when it opens, so a stale copy would undo this edit.
      queryClient.setQueryData(getQueryKey("getJobPost", { params: { id: jobId } }), post)
      showToast(t("post_saved"))
      onSaved()
    },
  })

  if (!query.data) return <PendingScreen title={t("edit_post")} query={query} />

  const hasApplications = Object.values(query.data.application_counts).some((count) => count > 0)
  return (
    <PostForm
      title={t("edit_post")}
      submitLabel={t("save_changes")}
      notice={hasApplications && <Banner message={t("edit_notice")} />}
      post={query.data}
      draftKey={`post:${jobId}`}
      requestError={update.error}
      onSubmit={(body) => update.mutateAsync({ params: { id: jobId }, body })}
    />
  )
}

export default EditPost
