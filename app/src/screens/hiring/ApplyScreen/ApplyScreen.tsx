import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useOwnProfile } from "#services/freelancers/useOwnProfile.ts"
import { useOwnApplication } from "#services/hiring/applications.ts"
import { useJob } from "#services/jobs/useJob.ts"
import ApplicationForm from "./components/ApplicationForm.tsx"
import SentApplication from "./components/SentApplication.tsx"

/** The form to apply with, and afterwards the application with its status. */
const ApplyScreen = ({ navigation, route }: StackScreenProps<"Apply">) => {
  const { t } = useTranslation("hiring")
  const job = useJob(route.params.jobId)
  const application = useOwnApplication(route.params.jobId)
  const profile = useOwnProfile()

  if (job.data && application.data)
    return <SentApplication job={job.data} application={application.data} />
  // Offline the form can still be filled in; the server refuses a second application anyway.
  if (job.data?.status === "open" && profile.data && !application.isLoading)
    return <ApplicationForm job={job.data} profile={profile.data} />

  const pendingQuery = [job, application, profile].find((query) => query.data === undefined)
  return (
    <Screen header={<ScreenHeader title={t("apply_title")} />}>
      <QueryView<unknown> query={pendingQuery ?? job}>
        {() => (
          <EmptyState
            illustration="posts"
            title={t("job_closed_title")}
            message={t("job_closed_message")}
            action={{
              label: t("find_other_jobs"),
              onPress: () => navigation.popTo("Tabs", { screen: "Jobs" }),
            }}
          />
        )}
      </QueryView>
    </Screen>
  )
}

export default ApplyScreen
