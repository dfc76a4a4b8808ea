import type { Availability } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import HeadlineText from "#components/FreelancerCard/HeadlineText.tsx"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import type { ProfileDetails } from "#services/freelancers/profileForm.ts"
import type { Tone } from "#theme/tokens.ts"

const AVAILABILITY_TONES: Record<Availability, Tone> = {
  available: "success",
  limited: "neutral",
  booked: "warning",
}

const ProfileIdentity = ({ profile }: { profile: ProfileDetails }) => {
  const { t } = useTranslation("freelancers")
  const { availability } = profile
  return (
    <View>
      <View className="-mt-11 mb-2 flex-row items-end justify-between gap-3">
        <View className="rounded-full bg-white p-1">
          <PersonAvatar person={profile} size={76} />
        </View>
        <Tag
          tone={AVAILABILITY_TONES[availability]}
          label={t(`availability_${availability}`)}
          className="shrink"
        />
      </View>
      <Text role="heading" isUserText align="start" variant="title">
        {profile.name}
      </Text>
      <HeadlineText freelancer={profile} />
    </View>
  )
}

export default ProfileIdentity
