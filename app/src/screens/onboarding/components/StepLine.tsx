import clsx from "clsx"
import { Fragment } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const STEPS = ["birthDate", "signIn", "code", "name", "governorate", "consent"] as const

export type Step = (typeof STEPS)[number]

interface StepLineProps {
  step: Step
}

/** Progress through onboarding, as a metro line with one station per step. */
const StepLine = ({ step }: StepLineProps) => {
  const { t } = useTranslation("onboarding")
  const currentIndex = STEPS.indexOf(step)

  return (
    <View
      accessible
      role="img"
      aria-label={t("step_progress", { position: currentIndex + 1, total: STEPS.length })}
      className="flex-row items-center px-4"
    >
      {STEPS.map((stepName, index) => (
        <Fragment key={stepName}>
          {index > 0 && (
            <View
              className={clsx(
                "-mx-px h-1 flex-1",
                index <= currentIndex ? "bg-brand" : "bg-hairline",
              )}
            />
          )}
          <View
            className={clsx(
              "z-10 rounded-full",
              index < currentIndex && "h-3 w-3 bg-brand",
              index === currentIndex && "h-[18px] w-[18px] border-4 border-brand bg-white",
              index > currentIndex && "h-3 w-3 border-[3px] border-hairline bg-white",
            )}
          />
        </Fragment>
      ))}
    </View>
  )
}

export default StepLine
