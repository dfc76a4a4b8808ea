import { useNavigation } from "@react-navigation/native"
import FilePenLine from "lucide-react-native/icons/file-pen-line"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import Button, { type ButtonProps } from "#components/Button/Button.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { toPostFormValues, useNewPostDraft } from "#services/hiring/postForm.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"

export interface DraftSource {
  messageId: string
  groupIndex: number
}

type DraftPostButtonProps = DraftSource & Pick<ButtonProps, "variant">

/** Opens Post job prefilled. If an unposted form exists, the hirer first chooses which to keep. */
const DraftPostButton = ({ messageId, groupIndex, variant }: DraftPostButtonProps) => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()
  const { city: homeCity } = useCurrentUser()
  const { draft: existingDraft, saveDraft } = useNewPostDraft()
  const choice = useDisclosure()

  const openForm = () => navigation.navigate("PostJob")
  const drafting = useApiMutation("draftJobPost", {
    onSuccess: (draft) => {
      // After a slow response the hirer may be elsewhere, even typing another post.
      if (!navigation.isFocused()) return
      saveDraft(toPostFormValues(draft, homeCity))
      openForm()
    },
  })
  const createDraft = () =>
    drafting.mutate({ params: { id: messageId }, body: { group_index: groupIndex } })

  return (
    <>
      <Button
        variant={variant}
        size="medium"
        icon={FilePenLine}
        label={t("draft_post")}
        isLoading={drafting.isPending}
        onPress={existingDraft ? choice.open : createDraft}
      />
      <MenuSheet
        isOpen={choice.isOpen}
        onClose={choice.close}
        title={t("draft_exists")}
        items={[
          {
            icon: Pencil,
            label: t("finish_draft"),
            description: existingDraft?.title,
            onPress: openForm,
          },
          {
            icon: FilePenLine,
            label: t("replace_draft"),
            isDestructive: true,
            onPress: createDraft,
          },
        ]}
      />
    </>
  )
}

export default DraftPostButton
