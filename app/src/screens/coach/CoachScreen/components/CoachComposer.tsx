import { COACH_BUSY_MESSAGE, LIMITS } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import Banner from "#components/Banner/Banner.tsx"
import Composer from "#components/Composer/Composer.tsx"
import { useDraft } from "#hooks/useDraft.ts"
import { useIsOnline } from "#hooks/useIsOnline.ts"
import { useLanguage } from "#hooks/useLanguage.ts"
import { isTransientError, type ApiError } from "#services/api/ApiError.ts"
import { COACH_DRAFT_KEY } from "#services/coach/useCoachConversation.ts"

interface CoachComposerProps {
  isFollowUp: boolean
  isSending: boolean
  error: ApiError | null
  onDismissError: () => void
  onSend: (text: string) => void
}

/** Owns the draft, so that typing re-renders nothing else on the screen. */
const CoachComposer = ({
  isFollowUp,
  isSending,
  error,
  onDismissError,
  onSend,
}: CoachComposerProps) => {
  const { t } = useTranslation("coach")
  const { language } = useLanguage()
  const isOnline = useIsOnline()
  const [text, saveText] = useDraft(COACH_DRAFT_KEY, "")

  return (
    <>
      {error && isOnline && (
        <Banner
          tone="error"
          message={isTransientError(error) ? COACH_BUSY_MESSAGE[language] : error.message}
          onDismiss={onDismissError}
          className="mx-4 mt-2"
        />
      )}
      <Composer
        value={text}
        onChangeText={saveText}
        onSend={onSend}
        isSending={isSending}
        placeholder={t(isFollowUp ? "composer_follow_up" : "composer_start")}
        disabledNotice={isOnline ? null : t("needs_connection")}
        lengthLimit={LIMITS.pastedTextLength}
      />
    </>
  )
}

export default CoachComposer
