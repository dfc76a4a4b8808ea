import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import StepLine from "#components/StepLine/StepLine.tsx"
import Text from "#components/Text/Text.tsx"
import type { ProfileEditor } from "../useProfileEditor.ts"
import CardPreview from "./CardPreview.tsx"
import PhotoField from "./PhotoField.tsx"
import PortfolioEditor from "./PortfolioEditor.tsx"
import RateFields from "./RateFields.tsx"
import WorkFields from "./WorkFields.tsx"

const STEPS = [
  { name: "work", fields: ["headline", "skills"] },
  { name: "rate", fields: ["rate_egp"] },
  { name: "samples", fields: [] },
  { name: "review", fields: [] },
] as const

const BACK_ACTION_TYPES = ["GO_BACK", "POP"]

/** A first profile, one question at a time. */
const GuidedSetup = ({ editor }: { editor: ProfileEditor }) => {
  const { form, editedProfile, isSaving, saveProfile } = editor
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const [stepIndex, setStepIndex] = useState(0)
  const step = STEPS[stepIndex] ?? STEPS[0]
  const progressLabel = t("step_progress", { position: stepIndex + 1, total: STEPS.length })

  usePreventRemove(stepIndex > 0 && !isSaving, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setStepIndex(stepIndex - 1)
    else navigation.dispatch(action)
  })

  const handleNext = async () => {
    // Each step is checked against what publishing needs. A touched field revalidates as it changes.
    form.setValue("published", true)
    for (const name of step.fields) form.setValue(name, form.getValues(name), { shouldTouch: true })
    if (await form.trigger(step.fields, { shouldFocus: true })) setStepIndex(stepIndex + 1)
  }

  const footer =
    step.name === "review" ? (
      <>
        <Button
          label={t("publish_profile")}
          isLoading={isSaving}
          onPress={() => saveProfile({ published: true })}
        />
        <Button
          variant="quiet"
          size="medium"
          label={t("save_unpublished")}
          isDisabled={isSaving}
          onPress={() => saveProfile({ published: false })}
        />
      </>
    ) : (
      <Button label={t("next")} onPress={handleNext} />
    )

  return (
    <Screen
      key={step.name}
      isScrollable
      contentClassName="gap-5"
      footer={footer}
      header={
        <>
          <ScreenHeader title={progressLabel} />
          <StepLine label={progressLabel} currentIndex={stepIndex} stepCount={STEPS.length} />
        </>
      }
    >
      <View className="gap-1 pt-1">
        <Text role="heading" variant="title">
          {t(`step_${step.name}`)}
        </Text>
        <Text color="muted">{t(`step_${step.name}_hint`)}</Text>
      </View>
      {step.name === "work" && <WorkFields control={form.control} />}
      {step.name === "rate" && <RateFields control={form.control} />}
      {step.name === "samples" && <PortfolioEditor items={editedProfile.portfolio} />}
      {step.name === "review" && (
        <>
          <CardPreview profile={editedProfile} />
          <PhotoField profile={editedProfile} />
        </>
      )}
    </Screen>
  )
}

export default GuidedSetup
