import { useNavigation } from "@react-navigation/native"
import type { Tracker } from "@sekka/contract"
import Archive from "lucide-react-native/icons/archive"
import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import FileText from "lucide-react-native/icons/file-text"
import Route from "lucide-react-native/icons/route"
import StickyNote from "lucide-react-native/icons/sticky-note"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import type { MenuItem } from "#components/MenuSheet/MenuSheet.tsx"
import { useUpdateTracker } from "#services/trackers/trackerMutations.ts"
import { useArchiveTracker } from "#services/trackers/useArchiveTracker.ts"

export type TrackerSheetName = "menu" | "stage" | "interviewDate" | "note" | "remove"

export const useTrackerMenu = (
  tracker: Tracker,
  openSheet: (name: TrackerSheetName) => void,
): MenuItem[] => {
  const { t } = useTranslation("trackers")
  const navigation = useNavigation()
  const archiveTracker = useArchiveTracker()
  const update = useUpdateTracker()

  const archiveItem = tracker.archived
    ? {
        icon: ArchiveRestore,
        label: t("restore"),
        onPress: () => update.mutate({ params: { id: tracker.id }, body: { archived: false } }),
      }
    : {
        icon: Archive,
        label: t("archive"),
        description: t("archive_hint"),
        onPress: () => archiveTracker(tracker.id),
      }

  return [
    { icon: Route, label: t("move_stage"), onPress: () => openSheet("stage") },
    { icon: CalendarDays, label: t("interview_date"), onPress: () => openSheet("interviewDate") },
    {
      icon: StickyNote,
      label: t(tracker.note ? "note_edit" : "note_add"),
      onPress: () => openSheet("note"),
    },
    {
      icon: FileText,
      label: t("read_ad"),
      onPress: () => navigation.navigate("JobDetail", { jobId: tracker.job_id }),
    },
    archiveItem,
    {
      icon: Trash,
      label: t("remove_job"),
      isDestructive: true,
      onPress: () => openSheet("remove"),
    },
  ]
}
