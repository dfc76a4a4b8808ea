import { COACH_BUSY_MESSAGE } from "@sekka/contract"
import Banner from "#components/Banner/Banner.tsx"
import Composer from "#components/Composer/Composer.tsx"
import { useDraft } from "#hooks/useDraft.ts"
import { useIsOnline } from "#hooks/useIsOnline.ts"
import { useLanguage } from "#hooks/useLanguage.ts"
import { isTransientError, type ApiError } from "#services/api/ApiError.ts"

interface AssistantComposerProps {
  draftKey: string
  placeholder: string
  offlineNotice: string
  lengthLimit?: number
  isSending: boolean
  error: ApiError | null
  onDismissError: () => void
  onSend: (text: string) => void
}

/** Owns the draft, so that typing re-renders nothing else on the screen. */
const AssistantComposer = ({
  draftKey,
  offlineNotice,
  error,
  onDismissError,
  ...composerProps
}: AssistantComposerProps) => {
  const { language } = useLanguage()
  const isOnline = useIsOnline()
  const [text, saveText] = useDraft(draftKey, "")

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
        {...composerProps}
        value={text}
        onChangeText={saveText}
        disabledNotice={isOnline ? null : offlineNotice}
      />
    </>
  )
}

export default AssistantComposer
