import { useTranslation } from "react-i18next"
import { showToast } from "#components/Toast/toastStore.ts"
import { useUpdateTracker } from "./trackerMutations.ts"

/** Returns a function that archives a tracker and offers to undo it. */
export const useArchiveTracker = () => {
  const { t } = useTranslation("trackers")
  const { mutate } = useUpdateTracker()

  return (trackerId: string) => {
    const setArchived = (archived: boolean) =>
      mutate({ params: { id: trackerId }, body: { archived } })
    setArchived(true)
    showToast(t("archived_toast"), {
      action: { label: t("undo"), onPress: () => setArchived(false) },
    })
  }
}
