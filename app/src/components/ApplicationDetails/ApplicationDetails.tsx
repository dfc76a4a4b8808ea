import type { Application } from "@sekka/contract"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import { useImageViewer } from "#components/ImageViewer/useImageViewer.tsx"
import QuestionList from "#components/QuestionList/QuestionList.tsx"
import SampleGrid from "#components/SampleGrid/SampleGrid.tsx"
import Text from "#components/Text/Text.tsx"

/** An application's note, samples and answers. */
const ApplicationDetails = ({ application }: { application: Application }) => {
  const { note, portfolio, questions, answers } = application
  const { viewer, openViewer } = useImageViewer(portfolio)

  return (
    <View className="gap-3">
      {note !== "" && (
        <Card variant="wash" padding="compact">
          <Text isUserText variant="small">
            {note}
          </Text>
        </Card>
      )}
      <SampleGrid items={portfolio} onItemPress={openViewer} />
      {questions.length > 0 && <QuestionList questions={questions} answers={answers} />}
      {viewer}
    </View>
  )
}

export default ApplicationDetails
