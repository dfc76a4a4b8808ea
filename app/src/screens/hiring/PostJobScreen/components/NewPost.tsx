import Gift from "lucide-react-native/icons/gift"
import { useTranslation } from "react-i18next"
import Banner from "#components/Banner/Banner.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { EMPTY_POST, NEW_POST_DRAFT_KEY } from "#services/hiring/postForm.ts"
import { usePostMutation } from "#services/hiring/posts.ts"
import PostForm from "./PostForm.tsx"

const NewPost = ({ onSaved }: { onSaved: () => void }) => {
  const { t } = useTranslation("hiring")
  const creation = usePostMutation("createJobPost", {
    isErrorHandled: true,
    onSuccess: () => {
      showToast(t("post_published"))
      onSaved()
    },
  })

  return (
    <PostForm
      title={t("post_job")}
      submitLabel={t("publish_post")}
      notice={<Banner tone="success" icon={Gift} message={t("posting_is_free")} />}
      post={EMPTY_POST}
      draftKey={NEW_POST_DRAFT_KEY}
      requestError={creation.error}
      onSubmit={(body) => creation.mutateAsync({ body })}
    />
  )
}

export default NewPost
