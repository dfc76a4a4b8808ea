import { useNavigation } from "@react-navigation/native"
import type { Job, OwnProfile } from "@sekka/contract"
import Send from "lucide-react-native/icons/send"
import UserRoundPen from "lucide-react-native/icons/user-round-pen"
import { useTranslation } from "react-i18next"
import QuickAction from "#components/AssistantChat/QuickAction.tsx"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { createApplicationFormSchema, EMPTY_APPLICATION } from "#services/hiring/applicationForm.ts"
import { useApply } from "#services/hiring/applications.ts"
import FormError from "../../components/FormError.tsx"
import AnswerFields from "./AnswerFields.tsx"
import JobSummary from "./JobSummary.tsx"
import NoteField from "./NoteField.tsx"
import SamplesField from "./SamplesField.tsx"

interface ApplicationFormProps {
  job: Job
  profile: OwnProfile
}

const ApplicationForm = ({ job, profile }: ApplicationFormProps) => {
  const { t } = useTranslation("hiring")
  const navigation = useNavigation()
  const apply = useApply()
  const sampleIds = profile.portfolio.map(({ id }) => id)
  const { form, submit } = useSchemaForm(createApplicationFormSchema(job.questions, sampleIds), {
    defaultValues: EMPTY_APPLICATION,
    draftKey: `application:${job.id}`,
    onSubmit: (body) => apply.mutateAsync({ params: { id: job.id }, body }),
  })

  const footer = (
    <>
      <FormError control={form.control} requestError={apply.error} />
      <Button
        icon={Send}
        isIconMirrored
        label={t("send_application")}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  )

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("apply_title")} />}
      footer={footer}
      contentClassName="gap-5"
    >
      <JobSummary job={job} />
      {profile.headline === "" && (
        <QuickAction
          icon={UserRoundPen}
          title={t("add_profile")}
          description={t("add_profile_description")}
          onPress={() => navigation.navigate("ProfileEditor")}
        />
      )}
      <FormTextField
        control={form.control}
        name="price_egp"
        label={t("your_price")}
        hint={t("your_price_hint")}
        suffix={t("currency_egp")}
        inputMode="numeric"
      />
      <NoteField control={form.control} jobId={job.id} />
      <SamplesField control={form.control} portfolio={profile.portfolio} />
      <AnswerFields control={form.control} questions={job.questions} />
    </Screen>
  )
}

export default ApplicationForm
