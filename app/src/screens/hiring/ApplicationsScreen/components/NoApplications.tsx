import { useNavigation } from "@react-navigation/native"
import type { JobPost } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import { DECISIONS, type Decision } from "../useDecisions.ts"

interface NoApplicationsProps {
  post: JobPost
  status: Decision
  onChangeStatus: (status: Decision) => void
}

const NoApplications = ({ post, status, onChangeStatus }: NoApplicationsProps) => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()
  const otherStatus = DECISIONS.find(
    (decision) => decision !== status && post.application_counts[decision] > 0,
  )

  if (otherStatus) {
    return (
      <EmptyState
        illustration={status === "submitted" ? "done" : "people"}
        title={t(`empty_${status}`)}
        action={{
          variant: "tinted",
          label: t(`show_${otherStatus}`),
          onPress: () => onChangeStatus(otherStatus),
        }}
      />
    )
  }
  return (
    <EmptyState
      illustration="people"
      title={t("application_count", { count: 0 })}
      message={post.status === "open" ? t("applications_empty_message") : undefined}
      action={{
        label: t("browse_freelancers"),
        onPress: () => navigation.navigate("Tabs", { screen: "Browse" }, { pop: true }),
      }}
    />
  )
}

export default NoApplications
