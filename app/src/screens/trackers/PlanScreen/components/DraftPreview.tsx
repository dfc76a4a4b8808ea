import { useTranslation } from "react-i18next"
import Card from "#components/Card/Card.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"

const MAX_UNCOLLAPSED_LENGTH = 260
const COLLAPSED_LINE_COUNT = 4

/** A long draft starts collapsed, so that the steps after it stay in view. */
const DraftPreview = ({ draft }: { draft: string }) => {
  const { t } = useTranslation("trackers")
  const fullText = useDisclosure()

  if (!fullText.isOpen && draft.length > MAX_UNCOLLAPSED_LENGTH) {
    return (
      <Card variant="wash" padding="compact" className="gap-1" onPress={fullText.open}>
        <Text variant="small" isUserText numberOfLines={COLLAPSED_LINE_COUNT}>
          {draft.replace(/\s+/g, " ")}
        </Text>
        <Text variant="caption" weight="semibold" color="brand">
          {t("draft_read_all")}
        </Text>
      </Card>
    )
  }

  return (
    <Card variant="wash" padding="compact" className="gap-1.5">
      {draft.split(/\n{2,}/).map((paragraph, index) => (
        <Text key={index} variant="small" isUserText selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  )
}

export default DraftPreview
