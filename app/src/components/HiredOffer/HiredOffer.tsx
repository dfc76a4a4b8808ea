import PartyPopper from "lucide-react-native/icons/party-popper"
import { useTranslation } from "react-i18next"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import { useDraft } from "#hooks/useDraft.ts"
import { useMoveStage } from "#services/trackers/useMoveStage.ts"
import { useTrackerOfJob } from "#services/trackers/useTrackers.ts"

/** Offers a freelancer whose deal is agreed to move that job to Hired. Only they can move it. */
const HiredOffer = ({ jobId }: { jobId: string }) => {
  const { t } = useTranslation("hiring")
  const tracker = useTrackerOfJob(jobId)
  const moveStage = useMoveStage()
  const [isDismissed, setIsDismissed] = useDraft(`hired-offer-dismissed:${jobId}`, false)
  if (!tracker || tracker.stage === "hired" || isDismissed) return null

  return (
    <Banner
      tone="success"
      icon={PartyPopper}
      message={t("hired_offer")}
      onDismiss={() => setIsDismissed(true)}
      className="mx-4 my-2"
    >
      <Button
        variant="text"
        size="medium"
        label={t("hired_offer_action")}
        onPress={() => moveStage({ id: jobId }, "hired")}
        className="-mx-3 -mb-3 -mt-1.5 self-start"
      />
    </Banner>
  )
}

export default HiredOffer
