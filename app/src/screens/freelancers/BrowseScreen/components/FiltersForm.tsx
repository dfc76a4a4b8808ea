import { priceSchema } from "@sekka/contract"
import Shapes from "lucide-react-native/icons/shapes"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { z } from "zod"
import Button from "#components/Button/Button.tsx"
import Field from "#components/Field/Field.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import GovernorateField from "#components/GovernoratePicker/GovernorateField.tsx"
import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import SelectField from "#components/SelectField/SelectField.tsx"
import SkillSheet from "#components/SkillPicker/SkillSheet.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useLanguage } from "#hooks/useLanguage.ts"
import { useSchemaForm } from "#hooks/useSchemaForm.ts"
import { allowBlank } from "#utils/allowBlank.ts"
import type { FilterChoices } from "../useBrowseSearch.ts"

const RATING_OPTIONS = [4, 4.5, 4.8]

const NO_CHOICES: Record<keyof FilterChoices, undefined> = {
  skill: undefined,
  city: undefined,
  min_price: undefined,
  max_price: undefined,
  min_rating: undefined,
}

/** A range typed backwards means the same range. */
const priceRangeSchema = z
  .object({ from: allowBlank(priceSchema), to: allowBlank(priceSchema) })
  .transform(({ from, to }) =>
    from !== null && to !== null && from > to ? { from: to, to: from } : { from, to },
  )

interface FiltersFormProps {
  choices: FilterChoices
  /** A filter that the search text already sets has no field here. */
  isSkillTyped: boolean
  isCityTyped: boolean
  onApply: (choices: FilterChoices) => void
}

const FiltersForm = ({ choices, isSkillTyped, isCityTyped, onApply }: FiltersFormProps) => {
  const { t } = useTranslation("freelancers")
  const { language } = useLanguage()
  const skillSheet = useDisclosure()
  const [draft, setDraft] = useState(choices)
  const updateDraft = (changes: FilterChoices) => setDraft({ ...draft, ...changes })
  const { form, submit } = useSchemaForm(priceRangeSchema, {
    defaultValues: { from: String(choices.min_price ?? ""), to: String(choices.max_price ?? "") },
    onSubmit: ({ from, to }) =>
      onApply({ ...draft, min_price: from ?? undefined, max_price: to ?? undefined }),
  })

  return (
    <View className="gap-4">
      {!isSkillTyped && (
        <SelectField
          label={t("skill")}
          icon={Shapes}
          value={draft.skill?.name[language]}
          placeholder={t("any_skill")}
          onPress={skillSheet.open}
        />
      )}
      {!isCityTyped && (
        <GovernorateField
          value={draft.city ?? null}
          onChange={(city) => updateDraft({ city })}
          emptyOption={{
            label: t("all_of_egypt"),
            onSelect: () => updateDraft({ city: undefined }),
          }}
        />
      )}
      <View className="flex-row gap-3">
        {(["from", "to"] as const).map((name) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={t(`price_${name}`)}
            suffix={t("currency_egp")}
            inputMode="numeric"
            className="flex-1"
          />
        ))}
      </View>
      <Field label={t("rating")}>
        <SegmentedControl
          label={t("rating")}
          options={[
            { value: "", label: t("any_rating") },
            ...RATING_OPTIONS.map((rating) => ({
              value: String(rating),
              label: t("rating_from", { rating }),
            })),
          ]}
          value={String(draft.min_rating ?? "")}
          onChange={(value) => updateDraft({ min_rating: Number(value) || undefined })}
        />
      </Field>
      <View className="mt-1 flex-row gap-2">
        <Button variant="outline" label={t("clear")} onPress={() => onApply(NO_CHOICES)} />
        <Button label={t("show_results")} onPress={submit} className="flex-1" />
      </View>
      <SkillSheet
        isOpen={skillSheet.isOpen}
        onClose={skillSheet.close}
        onSelect={(skill) => updateDraft({ skill })}
      />
    </View>
  )
}

export default FiltersForm
