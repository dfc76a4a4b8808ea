import { useNavigation } from "@react-navigation/native"
import { PROFILE_LIMITS, type OwnProfile } from "@sekka/contract"
import Eye from "lucide-react-native/icons/eye"
import Lock from "lucide-react-native/icons/lock"
import { FormProvider } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import ConfirmSheet from "#components/ConfirmSheet/ConfirmSheet.tsx"
import ContactFields from "#components/ContactFields/ContactFields.tsx"
import FieldError from "#components/FieldError/FieldError.tsx"
import FormTextField from "#components/FormTextField/FormTextField.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Tag from "#components/Tag/Tag.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import type { ProfileEditor } from "../useProfileEditor.ts"
import EditorSection from "./EditorSection.tsx"
import PhotoField from "./PhotoField.tsx"
import PortfolioEditor from "./PortfolioEditor.tsx"
import RateFields from "./RateFields.tsx"
import ServiceFields from "./ServiceFields.tsx"
import StatusCard from "./StatusCard.tsx"
import WorkFields from "./WorkFields.tsx"

interface FullEditorProps {
  profile: OwnProfile
  editor: ProfileEditor
}

const FullEditor = ({ profile, editor }: FullEditorProps) => {
  const { editedProfile, hasEdits, hasErrors, isSaving, saveProfile, discardEdits } = editor
  const { control } = editor.form
  const { t } = useTranslation("freelancers")
  const navigation = useNavigation()
  const discardSheet = useDisclosure()

  const handleDiscard = () => {
    discardSheet.close()
    discardEdits()
  }

  return (
    <Screen
      isScrollable
      contentClassName="gap-5"
      header={
        <ScreenHeader
          title={t("editor_title")}
          trailing={
            <IconButton
              icon={Eye}
              label={t("preview")}
              onPress={() => navigation.navigate("ProfilePreview")}
            />
          }
        />
      }
      footer={
        <>
          {hasErrors && <FieldError message={t("fix_errors")} />}
          <View className="flex-row gap-2">
            {hasEdits && (
              <Button variant="outline" label={t("discard")} onPress={discardSheet.open} />
            )}
            <Button
              label={t(hasEdits ? "save_changes" : "done")}
              isLoading={isSaving}
              className="flex-1"
              onPress={() =>
                hasEdits ? saveProfile({ published: profile.published }) : navigation.goBack()
              }
            />
          </View>
        </>
      }
    >
      <StatusCard profile={profile} editor={editor} />
      <PhotoField profile={profile} />
      <WorkFields control={control} />
      <FormTextField
        control={control}
        name="bio"
        label={t("bio")}
        placeholder={t("bio_placeholder")}
        multiline
        counterLimit={PROFILE_LIMITS.bioLength}
      />
      <EditorSection
        title={t("own_work")}
        tag={
          <Tag
            label={t("position_of_total", {
              position: profile.portfolio.length,
              total: PROFILE_LIMITS.portfolioSize,
            })}
          />
        }
      >
        <PortfolioEditor items={editedProfile.portfolio} />
      </EditorSection>
      <EditorSection title={t("services")}>
        <ServiceFields control={control} />
      </EditorSection>
      <EditorSection title={t("rate_section")}>
        <RateFields control={control} />
      </EditorSection>
      <EditorSection title={t("contacts")} tag={<Tag icon={Lock} label={t("private")} />}>
        <FormProvider {...editor.form}>
          <ContactFields />
        </FormProvider>
      </EditorSection>
      <ConfirmSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        title={t("discard_title")}
        message={t("discard_message")}
        confirmLabel={t("discard")}
        cancelLabel={t("keep_editing")}
        onConfirm={handleDiscard}
      />
    </Screen>
  )
}

export default FullEditor
