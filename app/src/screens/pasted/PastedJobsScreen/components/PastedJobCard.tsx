import { useNavigation } from "@react-navigation/native"
import Bookmark from "lucide-react-native/icons/bookmark"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import ScamWarning from "#components/ScamWarning/ScamWarning.tsx"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { useSavedJob } from "#services/trackers/useSavedJob.ts"
import PastedJobFacts from "./PastedJobFacts.tsx"
import PastedJobHeading from "./PastedJobHeading.tsx"
import PlanButton from "./PlanButton.tsx"

interface PastedJobCardProps {
  jobId: string
  /** False when the screen's footer already offers the plan. */
  hasPlanButton: boolean
}

const PastedJobCard = ({ jobId, hasPlanButton }: PastedJobCardProps) => {
  const { t } = useTranslation("pasted")
  const navigation = useNavigation()
  const query = useApiQuery("getJob", { params: { id: jobId } })
  const { isSaved, toggleSaved } = useSavedJob({ id: jobId })

  return (
    <QueryView query={query}>
      {(job) => (
        <Card className="gap-3">
          <PastedJobHeading job={job} />
          <ScamWarning signs={job.scam_signs} />
          <PastedJobFacts job={job} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="outline"
              size="medium"
              icon={Bookmark}
              isIconFilled={isSaved}
              label={t(isSaved ? "saved" : "save")}
              onPress={toggleSaved}
              className="grow"
            />
            {hasPlanButton ? (
              <PlanButton jobId={jobId} variant="tinted" size="medium" className="grow" />
            ) : (
              <Button
                variant="outline"
                size="medium"
                icon={MessagesSquare}
                label={t("practise")}
                onPress={() => navigation.navigate("PracticeSetup", { jobId })}
                className="grow"
              />
            )}
          </View>
        </Card>
      )}
    </QueryView>
  )
}

export default PastedJobCard
