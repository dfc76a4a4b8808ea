import { newReviewSchema, REVIEW_COMMENT_LENGTH, type Conversation } from "@sekka/contract"
import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import Screen from "#components/Screen/Screen.tsx"
import StarRatingInput from "#components/StarRating/StarRatingInput.tsx"
import Text from "#components/Text/Text.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { usePersonName } from "#services/chat/usePersonName.ts"
import { useCreateReview } from "#services/chat/useReviews.ts"
import { getSubject } from "../../conversationLabels.ts"
import ReviewLocked from "./ReviewLocked.tsx"

interface ReviewFormProps {
  header: ReactNode
  conversation: Conversation
}

const ReviewForm = ({ header, conversation }: ReviewFormProps) => {
  const { t } = useTranslation("chat")
  const { id, peer } = conversation
  const { givenName } = usePersonName(peer)
  const createReview = useCreateReview()
  const { form, submit } = useSchemaForm(newReviewSchema, {
    defaultValues: { stars: 0, comment: "" },
    draftKey: `review:${id}`,
    onSubmit: (body) => createReview.mutateAsync({ params: { id }, body }),
  })
  const { value: stars, onChange: changeStars } = useController({
    control: form.control,
    name: "stars",
  }).field
  const isFinished = conversation.deal_state === "finished"

  return (
    <Screen
      isScrollable
      header={header}
      contentClassName="gap-5"
      footer={
        <Button
          label={t("submit_review")}
          isDisabled={!isFinished || stars === 0}
          isLoading={createReview.isPending}
          onPress={submit}
        />
      }
    >
      <View className="items-center gap-1 pt-2">
        <PersonAvatar person={peer} size={88} />
        <Text role="heading" variant="header" align="center" className="mt-2">
          {t("review_question", { name: givenName })}
        </Text>
        <Text isUserText variant="small" color="muted" align="center" numberOfLines={2}>
          {getSubject(conversation)}
        </Text>
      </View>
      {isFinished ? (
        <>
          <View>
            <StarRatingInput value={stars} onChange={changeStars} />
            <Text variant="label" color={stars > 0 ? "ink" : "muted"} align="center">
              {t("star_labels").split(",")[stars]}
            </Text>
          </View>
          <FormTextField
            multiline
            control={form.control}
            name="comment"
            label={t("review_comment")}
            placeholder={t("review_comment_placeholder")}
            hint={t("review_public_hint")}
            counterLimit={REVIEW_COMMENT_LENGTH}
          />
        </>
      ) : (
        <ReviewLocked conversation={conversation} />
      )}
    </Screen>
  )
}

export default ReviewForm
