import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button, { type ButtonProps } from "#components/Button/Button.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import type { ProfileDetails } from "#services/freelancers/profileForm.ts"

interface RateFooterProps {
  profile: Pick<ProfileDetails, "rate_egp" | "rate_unit">
  action: ButtonProps
}

const RateFooter = ({ profile, action }: RateFooterProps) => {
  const { t } = useTranslation("freelancers")
  const { formatMoney } = useFormatters()
  return (
    <View className="flex-row items-center gap-5">
      {profile.rate_egp !== null && (
        <View accessible>
          <Text variant="header">{formatMoney(profile.rate_egp)}</Text>
          <Text variant="caption" color="muted">
            {t(`per_${profile.rate_unit}`)}
          </Text>
        </View>
      )}
      <Button {...action} className="flex-1" />
    </View>
  )
}

export default RateFooter
