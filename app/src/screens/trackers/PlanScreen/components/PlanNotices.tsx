import { hasMissedJob, isAboutMeEmpty, type Tracker } from "@sekka/contract"
import Archive from "lucide-react-native/icons/archive"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import StickyNote from "lucide-react-native/icons/sticky-note"
import { useTranslation } from "react-i18next"
import AboutMePrompt from "#components/AboutMePrompt/AboutMePrompt.tsx"
import Banner from "#components/Banner/Banner.tsx"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import type { TrackerSheetName } from "#screens/trackers/components/TrackerSheets/useTrackerMenu.ts"
import { useUpdateTracker } from "#services/trackers/trackerMutations.ts"
import { useAboutMe } from "#services/trackers/useAboutMe.ts"

interface PlanNoticesProps {
  tracker: Tracker
  onOpenSheet: (name: TrackerSheetName) => void
}

/** What to know before the steps: the job's state, the interview date and the person's note. */
const PlanNotices = ({ tracker, onOpenSheet }: PlanNoticesProps) => {
  const { t } = useTranslation("trackers")
  const { formatLongDate } = useFormatters()
  const { data: aboutMe } = useAboutMe()
  const update = useUpdateTracker()
  const { stage, note, interview_date: interviewDate } = tracker
  const needsAboutMe =
    tracker.plan !== null && stage === "saved" && aboutMe !== undefined && isAboutMeEmpty(aboutMe)
  const restoreTracker = () =>
    update.mutate({ params: { id: tracker.id }, body: { archived: false } })

  return (
    <>
      {tracker.archived && (
        <Banner
          icon={Archive}
          message={t("archived_notice")}
          action={{ label: t("restore"), onPress: restoreTracker }}
        />
      )}
      {hasMissedJob(tracker) && <Banner tone="warning" message={t("job_closed")} />}
      {stage === "hired" && <Banner tone="success" message={t("hired_notice")} />}
      {stage === "interview" && (
        <Banner
          icon={CalendarDays}
          tone={interviewDate ? "neutral" : "warning"}
          message={
            interviewDate
              ? t("interview_on", { day: formatLongDate(interviewDate) })
              : t("interview_date_question")
          }
          action={{
            label: t(interviewDate ? "interview_date_change" : "interview_date_set"),
            onPress: () => onOpenSheet("interviewDate"),
          }}
        />
      )}
      {note !== "" && (
        <Card
          variant="wash"
          padding="compact"
          className="flex-row gap-2"
          onPress={() => onOpenSheet("note")}
        >
          <Icon icon={StickyNote} size={17} className="mt-0.5" />
          <Text variant="small" isUserText align="start" numberOfLines={4} className="flex-1">
            {note}
          </Text>
        </Card>
      )}
      {needsAboutMe && <AboutMePrompt title={t("plan_prompt_title")} />}
    </>
  )
}

export default PlanNotices
