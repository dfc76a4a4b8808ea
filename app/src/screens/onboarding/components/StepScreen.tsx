import { useNavigationState, useRoute } from "@react-navigation/native"
import type { PropsWithChildren, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button, { type ButtonProps } from "#components/Button/Button.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import StepLine from "#components/StepLine/StepLine.tsx"
import Text from "#components/Text/Text.tsx"
import StepIllustration from "./StepIllustration/StepIllustration.tsx"

const STEPS = ["birthDate", "signIn", "code", "name", "governorate", "consent"] as const

interface StepScreenProps extends PropsWithChildren {
  step: (typeof STEPS)[number]
  title: string
  message: string
  action: ButtonProps
  /** False for someone who is signing back in, and so has no further steps. */
  hasProgress?: boolean
  trailing?: ReactNode
}

const StepScreen = ({
  step,
  title,
  message,
  action,
  hasProgress = true,
  trailing,
  children,
}: StepScreenProps) => {
  const { t } = useTranslation("onboarding")
  const { key } = useRoute()
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === key)
  const stepIndex = STEPS.indexOf(step)

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader leading={isFirstScreen ? "none" : "back"} trailing={trailing}>
          {hasProgress && (
            <StepLine
              label={t("step_progress", { position: stepIndex + 1, total: STEPS.length })}
              currentIndex={stepIndex}
              stepCount={STEPS.length}
            />
          )}
        </ScreenHeader>
      }
      footer={<Button {...action} />}
      contentClassName="gap-5"
    >
      <StepIllustration name={step} />
      <View className="gap-1">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  )
}

export default StepScreen
