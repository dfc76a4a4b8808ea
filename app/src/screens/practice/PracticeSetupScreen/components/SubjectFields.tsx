import type { NewPractice } from "@sekka/contract"
import { compact, uniqBy } from "es-toolkit"
import { useState } from "react"
import { useController, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import RadioRow from "#components/RadioRow/RadioRow.tsx"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { useTrackers } from "#services/trackers/useTrackers.ts"

/** Any other saved job is practised from its own plan. */
const MAX_JOB_COUNT = 6

const SubjectFields = ({ control }: { control: Control<NewPractice> }) => {
  const { t } = useTranslation("practice")
  const { field } = useController({ control, name: "job_id" })
  const [initialJobId] = useState(field.value)
  const { data: initialJob } = useApiQuery(
    "getJob",
    { params: { id: initialJobId ?? "" } },
    { enabled: Boolean(initialJobId) },
  )
  const { data: trackers = [] } = useTrackers()
  const savedJobs = trackers
    .filter(({ archived, stage }) => !archived && stage !== "hired")
    .map(({ job }) => job)
  const jobs = uniqBy(compact([initialJob, ...savedJobs]), ({ id }) => id).slice(0, MAX_JOB_COUNT)

  return (
    <>
      {jobs.length > 0 && (
        <Card variant="outline" padding="none" className="px-4">
          <View role="radiogroup" aria-label={t("setup_heading")}>
            {jobs.map(({ id, title, company }) => (
              <RadioRow
                key={id}
                hasDivider
                label={title}
                description={company ?? undefined}
                isSelected={id === field.value}
                onPress={() => field.onChange(id)}
              />
            ))}
            <RadioRow
              label={t("other_role")}
              isSelected={!field.value}
              onPress={() => field.onChange(null)}
            />
          </View>
        </Card>
      )}
      {!field.value && (
        <FormTextField
          control={control}
          name="role"
          label={t("role")}
          placeholder={t("role_placeholder")}
        />
      )}
    </>
  )
}

export default SubjectFields
