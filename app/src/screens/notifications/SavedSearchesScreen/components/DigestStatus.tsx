import { useTranslation } from "react-i18next"
import Banner from "#components/Banner/Banner.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"

const DigestStatus = () => {
  const { t } = useTranslation("notifications")
  const { formatHour } = useFormatters()
  const user = useCurrentUser()
  const { mutate } = useUpdateMe()

  if (user.digest_on) {
    return (
      <Text variant="small" color="muted">
        {t("searches_schedule", { time: formatHour(user.digest_hour) })}
      </Text>
    )
  }
  return (
    <Banner
      tone="warning"
      message={t("searches_digest_off")}
      action={{
        label: t("searches_turn_on"),
        onPress: () => mutate({ body: { digest_on: true } }),
      }}
    />
  )
}

export default DigestStatus
