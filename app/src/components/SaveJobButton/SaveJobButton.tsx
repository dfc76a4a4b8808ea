import type { Job } from "@sekka/contract"
import Bookmark from "lucide-react-native/icons/bookmark"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import { useSavedJob } from "#services/trackers/useSavedJob.ts"

interface SaveJobButtonProps {
  job: Job
  isIconOnly?: boolean
  className?: string
}

const SaveJobButton = ({ job, isIconOnly = false, className }: SaveJobButtonProps) => {
  const { t } = useTranslation("jobs")
  const { isSaved, toggleSaved } = useSavedJob(job)
  const props = {
    icon: Bookmark,
    label: t(isSaved ? "saved" : "save"),
    onPress: toggleSaved,
    className,
  }

  if (isIconOnly)
    return <IconButton {...props} isFilled={isSaved} color={isSaved ? "brand" : "muted"} />
  return <Button {...props} isIconFilled={isSaved} variant="outline" size="medium" />
}

export default SaveJobButton
