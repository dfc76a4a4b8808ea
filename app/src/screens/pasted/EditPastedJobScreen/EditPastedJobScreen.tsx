import { useTranslation } from "react-i18next"
import PendingScreen from "#components/PendingScreen/PendingScreen.tsx"
import FormSkeleton from "#components/Skeleton/FormSkeleton.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useJob } from "#services/jobs/useJob.ts"
import PastedJobForm from "./components/PastedJobForm.tsx"

const EditPastedJobScreen = ({ navigation, route }: StackScreenProps<"EditPastedJob">) => {
  const { t } = useTranslation("pasted")
  const query = useJob(route.params.jobId)
  if (!query.data)
    return <PendingScreen title={t("edit_title")} query={query} skeleton={<FormSkeleton />} />

  const handleSaved = () => {
    showToast(t("edit_saved"))
    if (navigation.isFocused()) navigation.goBack()
  }

  return <PastedJobForm job={query.data} onSaved={handleSaved} />
}

export default EditPastedJobScreen
