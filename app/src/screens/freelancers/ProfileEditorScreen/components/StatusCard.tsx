import type { OwnProfile } from "@sekka/contract"
import Sparkles from "lucide-react-native/icons/sparkles"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import ProfileStatusTag from "#components/OwnProfileCard/ProfileStatusTag.tsx"
import ProgressBar from "#components/ProgressBar/ProgressBar.tsx"
import Text from "#components/Text/Text.tsx"
import { assessProfile } from "#services/freelancers/profileStatus.ts"
import { useProfileMutation } from "#services/freelancers/useOwnProfile.ts"
import type { ProfileEditor } from "../useProfileEditor.ts"

const MAX_HINT_COUNT = 2

interface StatusCardProps {
  profile: OwnProfile
  editor: ProfileEditor
}

const StatusCard = ({ profile, editor }: StatusCardProps) => {
  const { t } = useTranslation("freelancers")
  const pause = useProfileMutation("saveProfile")
  const { hints, percent } = assessProfile(editor.editedProfile)

  // Pausing sends the saved profile, so that a half-finished edit cannot stand in its way.
  const handlePause = () => pause.mutate({ body: { ...profile, published: false } })

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-2">
        <ProfileStatusTag profile={profile} />
        {profile.published ? (
          <Button
            variant="outline"
            size="medium"
            label={t("pause")}
            isLoading={pause.isPending}
            onPress={handlePause}
          />
        ) : (
          <Button
            variant="tinted"
            size="medium"
            label={t("publish")}
            isDisabled={editor.isSaving}
            onPress={() => editor.saveProfile({ published: true })}
          />
        )}
      </View>
      {!profile.published && (
        <Text variant="small" color="muted">
          {t("hidden_hint")}
        </Text>
      )}
      <View className="gap-1.5">
        <View className="flex-row justify-between gap-2">
          <Text variant="label">{t("strength")}</Text>
          <Text variant="label" color="brand">{`${percent}%`}</Text>
        </View>
        <ProgressBar label={t("strength")} value={percent} max={100} />
      </View>
      {hints.slice(0, MAX_HINT_COUNT).map((hint) => (
        <View key={hint} className="flex-row gap-2">
          <Icon icon={Sparkles} size={15} color="brand" className="mt-0.5" />
          <Text variant="small" className="flex-1">
            {t(`hint_${hint}`)}
          </Text>
        </View>
      ))}
    </Card>
  )
}

export default StatusCard
