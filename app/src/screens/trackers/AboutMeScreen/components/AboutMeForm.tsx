import { ABOUT_ME_LIMITS, type AboutMe } from "@sekka/contract"
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste"
import Lock from "lucide-react-native/icons/lock"
import { Controller } from "react-hook-form"
import { useTranslation } from "react-i18next"
import Banner from "#components/Banner/Banner.tsx"
import Button from "#components/Button/Button.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import SkillsField from "#components/SkillPicker/SkillsField.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useAboutMeForm } from "../useAboutMeForm.ts"
import { useSuggestedSkills } from "../useSuggestedSkills.ts"
import CvReader from "./CvReader.tsx"
import LanguagesField from "./LanguagesField.tsx"

interface AboutMeFormProps {
  aboutMe: AboutMe
  onSaved: () => void
}

const AboutMeForm = ({ aboutMe, onSaved }: AboutMeFormProps) => {
  const { t } = useTranslation("trackers")
  const cvSheet = useDisclosure()
  const suggestedSkills = useSuggestedSkills()
  const { control, submit, addToForm, isSaving } = useAboutMeForm(aboutMe, onSaved)

  const handleCvConfirm = (extracted: AboutMe) => {
    cvSheet.close()
    addToForm(extracted)
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("about_title")} />}
      contentClassName="gap-5"
      footer={<Button label={t("save")} isLoading={isSaving} onPress={submit} />}
    >
      <Banner icon={Lock} message={t("about_privacy")} />
      <Button
        variant="tinted"
        icon={ClipboardPaste}
        label={t("cv_open")}
        onPress={cvSheet.open}
        className="-mt-2"
      />
      <FormTextField
        control={control}
        name="education"
        label={t("about_education")}
        placeholder={t("about_education_placeholder")}
      />
      <Controller
        control={control}
        name="skills"
        render={({ field, fieldState }) => (
          <SkillsField
            label={t("about_skills")}
            value={field.value}
            onChange={field.onChange}
            suggestions={suggestedSkills}
            maxCount={ABOUT_ME_LIMITS.skillCount}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="languages"
        render={({ field }) => <LanguagesField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="experience_years"
        label={t("about_years")}
        hint={t("about_years_hint")}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="experience"
        label={t("about_experience")}
        placeholder={t("about_experience_placeholder")}
        multiline
        counterLimit={ABOUT_ME_LIMITS.experienceLength}
      />
      <Sheet isOpen={cvSheet.isOpen} onClose={cvSheet.close} title={t("cv_open")}>
        <CvReader onConfirm={handleCvConfirm} />
      </Sheet>
    </Screen>
  )
}

export default AboutMeForm
