import { useTranslation } from "react-i18next"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Skeleton from "#components/Skeleton/Skeleton.tsx"
import SkeletonGroup from "#components/Skeleton/SkeletonGroup.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useJob } from "#services/jobs/useJob.ts"
import PastedJobForm from "./components/PastedJobForm.tsx"

const SKELETON = (
  <SkeletonGroup className="gap-8 p-4">
    <Skeleton shape="tile" className="h-12" />
    <Skeleton shape="tile" className="h-12" />
    <Skeleton shape="tile" className="h-12" />
    <Skeleton shape="tile" className="h-12" />
  </SkeletonGroup>
)

const EditPastedJobScreen = ({ navigation, route }: StackScreenProps<"EditPastedJob">) => {
  const { t } = useTranslation("pasted")
  const query = useJob(route.params.jobId)
  const header = <ScreenHeader title={t("edit_title")} />

  const handleSaved = () => {
    showToast(t("edit_saved"))
    navigation.goBack()
  }

  if (query.data) return <PastedJobForm header={header} job={query.data} onSaved={handleSaved} />
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={SKELETON}>
        {() => null}
      </QueryView>
    </Screen>
  )
}

export default EditPastedJobScreen
