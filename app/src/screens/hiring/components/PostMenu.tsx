import { useNavigation } from "@react-navigation/native"
import type { JobPost } from "@sekka/contract"
import { compact } from "es-toolkit"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Eye from "lucide-react-native/icons/eye"
import Lock from "lucide-react-native/icons/lock"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import MenuSheet from "#components/MenuSheet/MenuSheet.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useSheetGroup } from "#hooks/useSheetGroup.ts"
import { usePostMutation } from "#services/hiring/posts.ts"
import { useRenewAction } from "./useRenewAction.ts"

interface PostMenuProps {
  post: JobPost
  className?: string
}

const PostMenu = ({ post, className }: PostMenuProps) => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()
  const sheets = useSheetGroup<"menu" | "close">()
  const renewAction = useRenewAction(post)
  const closing = usePostMutation("closeJobPost", {
    isErrorHandled: true,
    onSuccess: () => {
      sheets.close()
      showToast(t("post_closed_done"))
    },
  })

  const items = compact([
    {
      icon: Eye,
      label: t("view_post"),
      onPress: () => navigation.navigate("JobDetail", { jobId: post.id }),
    },
    {
      icon: Pencil,
      label: t("edit_post"),
      onPress: () => navigation.navigate("PostJob", { jobId: post.id }),
    },
    renewAction,
    post.status === "open" && {
      icon: Lock,
      label: t("close_post"),
      isDestructive: true,
      onPress: () => sheets.open("close"),
    },
  ])

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("options_for", { name: post.title })}
        onPress={() => sheets.open("menu")}
        className={className}
      />
      <MenuSheet {...sheets.getProps("menu")} title={post.title} items={items} />
      <ConfirmSheet
        {...sheets.getProps("close")}
        title={t("close_post_title")}
        message={t("close_post_message")}
        confirmLabel={t("close_post")}
        isLoading={closing.isPending}
        error={closing.error?.message}
        onConfirm={() => closing.mutate({ params: { id: post.id } })}
      />
    </>
  )
}

export default PostMenu
