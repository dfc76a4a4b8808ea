import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import Text from "#components/Text/Text.tsx"

const countSecondsUntil = (timestamp: number) => Math.ceil((timestamp - Date.now()) / 1000)

const formatCountdown = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`

interface ResendCodeButtonProps {
  /** When the button replaces the countdown, in milliseconds since the epoch. */
  resendAt: number
  isLoading: boolean
  onPress: () => void
}

const Countdown = ({ resendAt, isLoading, onPress }: ResendCodeButtonProps) => {
  const { t } = useTranslation("onboarding")
  const [remainingSeconds, setRemainingSeconds] = useState(() => countSecondsUntil(resendAt))
  const isWaiting = remainingSeconds > 0

  useEffect(() => {
    if (!isWaiting) return
    const timer = setInterval(() => setRemainingSeconds(countSecondsUntil(resendAt)), 1000)
    return () => clearInterval(timer)
  }, [isWaiting, resendAt])

  if (isWaiting) {
    return (
      <Text color="muted" align="center" className="py-3">
        {t("code_resend_in", { time: formatCountdown(remainingSeconds) })}
      </Text>
    )
  }
  return (
    <Button
      variant="text"
      size="medium"
      label={t("code_resend")}
      isLoading={isLoading}
      onPress={onPress}
    />
  )
}

const ResendCodeButton = (props: ResendCodeButtonProps) => (
  <Countdown key={props.resendAt} {...props} />
)

export default ResendCodeButton
