import { useNavigation } from "@react-navigation/native"
import Trash2 from "lucide-react-native/icons/trash-2"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import Card from "#components/Card/Card.tsx"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useNewPostDraft } from "#services/hiring/postForm.ts"

/** The unposted form, to finish or delete. Renders nothing when there is none. */
const DraftCard = () => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()
  const { draft, clearDraft } = useNewPostDraft()
  const confirmation = useDisclosure()
  if (!draft) return null

  const handleDelete = () => {
    confirmation.close()
    clearDraft()
  }

  return (
    <Card variant="tinted" padding="none" className="mb-3 flex-row items-center pe-1.5">
      <Pressable
        role="button"
        onPress={() => navigation.navigate("PostJob")}
        className="flex-1 px-4 py-3 active:opacity-70"
      >
        <Text variant="caption" weight="semibold" color="brand">
          {t("finish_draft")}
        </Text>
        <Text variant="cardTitle" isUserText align="start" numberOfLines={1}>
          {draft.title || draft.description}
        </Text>
      </Pressable>
      <IconButton
        icon={Trash2}
        size={18}
        color="muted"
        label={t("delete_draft")}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t("delete_draft_title")}
        confirmLabel={t("delete_draft")}
        onConfirm={handleDelete}
      />
    </Card>
  )
}

export default DraftCard
