import { NOTIFICATION_HOURS } from "@sekka/contract"
import { range } from "es-toolkit"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Chip from "#components/Chip/Chip.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import Text from "#components/Text/Text.tsx"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"

const HOURS = range(NOTIFICATION_HOURS.first, NOTIFICATION_HOURS.last + 1)

const DigestHourRow = () => {
  const { t } = useTranslation("notifications")
  const { formatHour } = useFormatters()
  const user = useCurrentUser()
  const sheet = useDisclosure()
  const { mutate, isPending, variables } = useUpdateMe()
  const selectedHour = (isPending ? variables.body.digest_hour : undefined) ?? user.digest_hour

  const handleHourPress = (hour: number) => {
    mutate({ body: { digest_hour: hour } })
    sheet.close()
  }

  return (
    <>
      <ListRow
        hasDivider
        icon={Clock}
        label={t("digest_time")}
        value={formatHour(selectedHour)}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t("digest_time_title")}>
        <Text variant="small" color="muted">
          {t("digest_time_hint")}
        </Text>
        <View className="-mx-1 mt-3 flex-row flex-wrap">
          {HOURS.map((hour) => (
            <View key={hour} className="min-w-[33.3%] px-1">
              <Chip
                label={formatHour(hour)}
                isSelected={hour === selectedHour}
                onPress={() => handleHourPress(hour)}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  )
}

export default DigestHourRow
