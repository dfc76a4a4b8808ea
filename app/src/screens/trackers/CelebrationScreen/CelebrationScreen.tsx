import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { ScrollView, StatusBar, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Button from "#components/Button/Button.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import StageLine from "#components/StageLine/StageLine.tsx"
import Text from "#components/Text/Text.tsx"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useCreatePlan } from "#services/trackers/trackerMutations.ts"
import { useTracker } from "#services/trackers/useTrackers.ts"
import CelebrationAnimation from "./components/CelebrationAnimation.tsx"

const CelebrationScreen = ({ route, navigation }: StackScreenProps<"Celebration">) => {
  const { stage, trackerId } = route.params
  const { t } = useTranslation("trackers")
  const insets = useSafeAreaInsets()
  const { data: tracker } = useTracker(trackerId)
  const planCreation = useCreatePlan()

  const showPlan = () => navigation.popTo("Plan", { trackerId })

  const handleContinue = () => {
    if (stage === "hired") navigation.goBack()
    else if (tracker?.plan) showPlan()
    else planCreation.mutate({ params: { id: trackerId } }, { onSettled: showPlan })
  }

  return (
    <View
      className="flex-1 bg-brand"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar barStyle="light-content" />
      <ScrollView contentContainerClassName="grow">
        <CelebrationAnimation stage={stage} />
        <View className="grow gap-3 px-6 pb-4">
          <Text
            role="heading"
            variant="display"
            color="white"
            align="center"
            className="max-w-[300px] self-center"
          >
            {t(`celebration_${stage}_title`)}
          </Text>
          <Text variant="cardTitle" weight="regular" color="white" align="center">
            {t(`celebration_${stage}_message`)}
          </Text>
          <StageLine stage={stage} isInverse className="-mx-2 mt-6" />
        </View>
        <IconButton
          icon={X}
          color="white"
          label={t("close")}
          onPress={() => navigation.goBack()}
          className="absolute end-2 top-2"
        />
      </ScrollView>
      <Button
        variant="inverse"
        label={t(stage === "hired" ? "celebration_finish" : "celebration_continue")}
        isLoading={planCreation.isPending}
        onPress={handleContinue}
        className="mx-4 mb-5 mt-2"
      />
    </View>
  )
}

export default CelebrationScreen
