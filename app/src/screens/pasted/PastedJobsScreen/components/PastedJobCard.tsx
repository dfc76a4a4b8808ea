import { useNavigation } from "@react-navigation/native"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import MakePlanButton from "#components/MakePlanButton/MakePlanButton.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import SaveJobButton from "#components/SaveJobButton/SaveJobButton.tsx"
import ScamWarning from "#components/ScamWarning/ScamWarning.tsx"
import { useJob } from "#services/jobs/useJob.ts"
import PastedJobFacts from "./PastedJobFacts.tsx"
import PastedJobHeading from "./PastedJobHeading.tsx"

interface PastedJobCardProps {
  jobId: string
  /** False when the screen's footer already offers the plan. */
  hasPlanButton: boolean
}

const PastedJobCard = ({ jobId, hasPlanButton }: PastedJobCardProps) => {
  const { t } = useTranslation("pasted")
  const navigation = useNavigation()
  const query = useJob(jobId)

  return (
    <QueryView query={query}>
      {(job) => (
        <Card className="gap-3">
          <PastedJobHeading job={job} />
          <ScamWarning signs={job.scam_signs} />
          <PastedJobFacts job={job} />
          <View className="flex-row flex-wrap gap-2">
            <SaveJobButton job={job} className="grow" />
            {hasPlanButton ? (
              <MakePlanButton job={job} size="medium" className="grow" />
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
