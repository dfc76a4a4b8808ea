import type { Job } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import Button, { type ButtonProps } from "#components/Button/Button.tsx"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useOpenPage } from "#services/pageViewer/useOpenPage.ts"
import { useMoveStage } from "#services/trackers/useMoveStage.ts"
import { useTrackerOfJob } from "#services/trackers/useTrackers.ts"

interface OpenOriginalButtonProps extends Pick<
  ButtonProps,
  "variant" | "size" | "icon" | "className"
> {
  job: Pick<Job, "id" | "original_url">
}

/** Opens a job's page on its own site and, when the person is back, asks whether they applied. */
const OpenOriginalButton = ({ job, ...buttonProps }: OpenOriginalButtonProps) => {
  const { t } = useTranslation("trackers")
  const openPage = useOpenPage()
  const moveStage = useMoveStage()
  const stage = useTrackerOfJob(job.id)?.stage ?? "saved"
  const question = useDisclosure()
  const url = job.original_url
  if (!url) return null

  const handlePress = async () => {
    await openPage(url)
    if (stage === "saved") question.open()
  }

  const handleConfirm = () => {
    question.close()
    moveStage(job, "applied")
  }

  return (
    <>
      <Button label={t("open_original")} onPress={handlePress} {...buttonProps} />
      <ConfirmSheet
        isOpen={question.isOpen}
        onClose={question.close}
        title={t("did_you_apply")}
        message={t("did_you_apply_message")}
        confirmLabel={t("did_you_apply_yes")}
        cancelLabel={t("did_you_apply_no")}
        onConfirm={handleConfirm}
      />
    </>
  )
}

export default OpenOriginalButton
