import { useNavigation } from "@react-navigation/native"
import type { Application } from "@sekka/contract"
import { Pressable, View } from "react-native"
import FreelancerRating from "#components/FreelancerCard/FreelancerRating.tsx"
import HeadlineText from "#components/FreelancerCard/HeadlineText.tsx"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import Text from "#components/Text/Text.tsx"

const ApplicantHeading = ({ freelancer }: Pick<Application, "freelancer">) => {
  const navigation = useNavigation()
  return (
    <Pressable
      role="link"
      disabled={!freelancer.has_public_profile}
      onPress={() => navigation.navigate("FreelancerProfile", { userId: freelancer.id })}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <PersonAvatar person={freelancer} size={56} />
      <View className="flex-1">
        <View className="pe-8">
          <Text isUserText align="start" variant="cardTitle" numberOfLines={2}>
            {freelancer.name}
          </Text>
        </View>
        <HeadlineText freelancer={freelancer} variant="caption" numberOfLines={2} />
        <View className="mt-0.5 flex-row">
          <FreelancerRating freelancer={freelancer} />
        </View>
      </View>
    </Pressable>
  )
}

export default ApplicantHeading
