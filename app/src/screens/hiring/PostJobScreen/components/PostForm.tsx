import type { NewJobPost, PostDraft } from "@sekka/contract"
import Eye from "lucide-react-native/icons/eye"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import type { ApiError } from "#services/api/ApiError.ts"
import { postFormSchema, toPostFormValues } from "#services/hiring/postForm.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import FormError from "../../components/FormError.tsx"
import PostPreview from "./PostPreview.tsx"
import QuestionFields from "./QuestionFields.tsx"
import TermsFields from "./TermsFields.tsx"
import WorkFields from "./WorkFields.tsx"

interface PostFormProps {
  title: string
  submitLabel: string
  notice: ReactNode
  /** The initial values, unless a draft is stored under `draftKey`. */
  post: PostDraft
  draftKey: string
  requestError: ApiError | null
  onSubmit: (post: NewJobPost) => Promise<unknown>
}

const PostForm = ({
  title,
  submitLabel,
  notice,
  post,
  requestError,
  ...formOptions
}: PostFormProps) => {
  const { t } = useTranslation("hiring")
  const { city: homeCity } = useCurrentUser()
  const [previewedPost, setPreviewedPost] = useState<NewJobPost | null>(null)
  const { form, submit } = useSchemaForm(postFormSchema, {
    ...formOptions,
    defaultValues: toPostFormValues(post, homeCity),
  })

  const closePreview = () => setPreviewedPost(null)
  const handleSubmitPreview = () => {
    closePreview()
    submit()
  }

  const footer = (
    <>
      <FormError control={form.control} requestError={requestError} />
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          icon={Eye}
          label={t("preview")}
          onPress={form.handleSubmit((validPost) => setPreviewedPost(validPost))}
        />
        <Button
          label={submitLabel}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      </View>
    </>
  )

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={title} />}
      footer={footer}
      contentClassName="gap-5"
    >
      {notice}
      <WorkFields control={form.control} />
      <TermsFields control={form.control} />
      <QuestionFields control={form.control} />
      <Sheet
        isFullHeight
        isOpen={previewedPost !== null}
        onClose={closePreview}
        title={t("preview_title")}
        footer={<Button label={submitLabel} onPress={handleSubmitPreview} />}
      >
        {previewedPost && <PostPreview post={previewedPost} concepts={form.getValues("skills")} />}
      </Sheet>
    </Screen>
  )
}

export default PostForm
