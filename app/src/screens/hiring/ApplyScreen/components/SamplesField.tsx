import { APPLICATION_LIMITS, type PortfolioItem } from "@sekka/contract"
import { difference, intersection, union, xor } from "es-toolkit"
import { useEffect, useEffectEvent, useRef } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import Field from "#components/Field/Field.tsx"
import PortfolioUploader from "#components/PortfolioUploader/PortfolioUploader.tsx"
import Text from "#components/Text/Text.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import type { ApplicationFormControl } from "#services/hiring/applicationForm.ts"

const { sampleCount: MAX_SAMPLE_COUNT } = APPLICATION_LIMITS

interface SamplesFieldProps {
  control: ApplicationFormControl
  portfolio: PortfolioItem[]
}

const SamplesField = ({ control, portfolio }: SamplesFieldProps) => {
  const { t } = useTranslation("hiring")
  const { field, fieldState } = useController({ control, name: "portfolio_ids" })
  const sampleIds = portfolio.map(({ id }) => id)
  const selectedIds = intersection(field.value, sampleIds)

  // A sample uploaded while applying is meant for this application.
  const knownIds = useRef(sampleIds)
  const selectNewSamples = useEffectEvent(() => {
    const newIds = difference(sampleIds, knownIds.current)
    knownIds.current = sampleIds
    if (newIds.length > 0) field.onChange(union(selectedIds, newIds).slice(0, MAX_SAMPLE_COUNT))
  })
  useEffect(() => selectNewSamples(), [portfolio])

  const handleToggle = ({ id }: PortfolioItem) => {
    const nextIds = xor(selectedIds, [id])
    if (nextIds.length <= MAX_SAMPLE_COUNT) field.onChange(nextIds)
    else showToast(t("samples_limit", { limit: MAX_SAMPLE_COUNT }), { tone: "neutral" })
  }

  return (
    <Field
      label={t("your_samples")}
      counter={`${selectedIds.length}/${MAX_SAMPLE_COUNT}`}
      error={fieldState.error?.message}
    >
      <Text variant="caption" color="muted">
        {t("your_samples_hint", { limit: MAX_SAMPLE_COUNT })}
      </Text>
      <PortfolioUploader items={portfolio} selectedIds={selectedIds} onItemPress={handleToggle} />
    </Field>
  )
}

export default SamplesField
