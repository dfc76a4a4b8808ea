import { applicationSortSchema, type ApplicationSort, type JobPost } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Chip from "#components/Chip/Chip.tsx"
import ChipRow from "#components/ChipRow/ChipRow.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useJobPost } from "#services/hiring/posts.ts"
import PostMenu from "../components/PostMenu.tsx"
import PostSummary from "../components/PostSummary.tsx"
import RenewButton from "../components/RenewButton.tsx"
import ApplicationCard from "./components/ApplicationCard.tsx"
import NoApplications from "./components/NoApplications.tsx"
import { DECISIONS, useDecisions, type Decision } from "./useDecisions.ts"

const ApplicationsScreen = ({ route }: StackScreenProps<"Applications">) => {
  const { t } = useTranslation("hiring")
  const { jobId } = route.params
  const [status, setStatus] = useState<Decision>("submitted")
  const [sort, setSort] = useState<ApplicationSort>("newest")
  const postQuery = useJobPost(jobId)
  const applications = useApiInfiniteQuery("listApplications", {
    params: { id: jobId },
    query: { status, sort },
  })
  const { submitDecision, getPendingDecision } = useDecisions()

  const renderHeader = (post: JobPost) => (
    <View className="gap-3 pb-3">
      <PostSummary post={post} titleVariant="title" />
      <RenewButton post={post} />
      <SegmentedControl
        label={t("applications")}
        options={DECISIONS.map((value) => ({
          value,
          label: `${t(`tab_${value}`)} ${post.application_counts[value]}`,
        }))}
        value={status}
        onChange={setStatus}
      />
      {post.application_counts[status] > 1 && (
        <ChipRow className="-my-1">
          {applicationSortSchema.options.map((value) => (
            <Chip
              key={value}
              label={t(`sort_${value}`)}
              isSelected={value === sort}
              onPress={() => setSort(value)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  )

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("applications")}
          trailing={postQuery.data && <PostMenu post={postQuery.data} />}
        />
      }
    >
      <QueryView query={postQuery}>
        {(post) => (
          <PagedList
            query={applications}
            header={renderHeader(post)}
            keyExtractor={({ id }) => id}
            renderItem={(application) => (
              <ApplicationCard
                application={application}
                post={post}
                pendingDecision={getPendingDecision(application)}
                onDecide={(decision) => submitDecision(application, decision)}
              />
            )}
            empty={<NoApplications post={post} status={status} onChangeStatus={setStatus} />}
          />
        )}
      </QueryView>
    </Screen>
  )
}

export default ApplicationsScreen
