import { useTranslation } from "react-i18next"
import { View } from "react-native"
import JobFacts from "#components/JobFacts/JobFacts.tsx"
import JobFitSection from "#components/JobFitSection/JobFitSection.tsx"
import JobQuestions from "#components/JobQuestions/JobQuestions.tsx"
import JobTitleBlock from "#components/JobTitleBlock/JobTitleBlock.tsx"
import Paragraphs from "#components/Paragraphs/Paragraphs.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import ReviewsSection from "#components/ReviewsSection/ReviewsSection.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import SectionHeader from "#components/SectionHeader/SectionHeader.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useJob } from "#services/jobs/useJob.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import JobActions from "./components/JobActions.tsx"
import JobHeaderActions from "./components/JobHeaderActions.tsx"
import JobNotices from "./components/JobNotices.tsx"

const JobDetailScreen = ({ route }: StackScreenProps<"JobDetail">) => {
  const { t } = useTranslation("jobs")
  const query = useJob(route.params.jobId)
  const isOwnPost = useCurrentUser().id === query.data?.hirer_id

  return (
    <Screen
      isScrollable
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          title={t("detail_title")}
          trailing={query.data && !isOwnPost && <JobHeaderActions job={query.data} />}
        />
      }
      footer={query.data && <JobActions job={query.data} isOwnPost={isOwnPost} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton count={3} hasGutter={false} />}>
        {(job) => (
          <View className="gap-5">
            <JobTitleBlock job={job} />
            <JobNotices job={job} />
            <JobFacts job={job} />
            {!isOwnPost && <JobFitSection jobId={job.id} />}
            <View className="gap-2">
              <SectionHeader title={t("description")} />
              <Paragraphs text={job.description} />
            </View>
            <JobQuestions job={job} />
            {job.source === "app" && job.hirer_id && (
              <ReviewsSection userId={job.hirer_id} role="hirer" />
            )}
          </View>
        )}
      </QueryView>
    </Screen>
  )
}

export default JobDetailScreen
