import { hasAgreedDeal, type Conversation } from "@sekka/contract"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Handshake from "lucide-react-native/icons/handshake"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import Button from "#components/Button/Button.tsx"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { canTakeDealAction } from "#services/chat/useDealMutation.ts"
import DealTag from "../../../components/DealTag.tsx"
import DealActions from "./DealActions.tsx"
import { useOpenDealSheet } from "./dealSheets.ts"

/** Stays under the header: the way to a deal, and then its terms and next steps. */
const DealStrip = ({ conversation }: { conversation: Conversation }) => {
  const { t } = useTranslation("chat")
  const { formatMoney, formatDay } = useFormatters()
  const openSheet = useOpenDealSheet()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const { deal, service } = conversation

  if (!deal)
    return (
      canTakeDealAction(conversation, "propose") && (
        <View className="flex-row items-center gap-3 border-b border-hairline px-4 py-2">
          <View className="flex-1">
            <Text variant="label">{t("deal_none")}</Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {service
                ? t("listed_price", { price: formatMoney(service.price_egp) })
                : t("deal_none_hint")}
            </Text>
          </View>
          <Button
            variant="tinted"
            size="medium"
            icon={Handshake}
            label={t("start_deal")}
            onPress={() => openSheet("terms")}
          />
        </View>
      )
    )

  return (
    <View className="border-b border-hairline">
      <Pressable
        role="button"
        accessibilityHint={t("deal_details")}
        onPress={() => openSheet("details")}
        className="flex-row items-center gap-2 px-4 py-2 active:bg-wash"
      >
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="header" weight="bold">
              {formatMoney(deal.price_egp)}
            </Text>
            <DealTag conversation={conversation} />
          </View>
          <View className="flex-row gap-2">
            <Text
              isUserText
              variant="caption"
              color="muted"
              align="start"
              numberOfLines={1}
              className="shrink"
            >
              {deal.scope}
            </Text>
            {deal.delivery_date !== null && (
              <Text variant="caption" weight="medium" className="shrink-0">
                {formatDay(deal.delivery_date)}
              </Text>
            )}
          </View>
        </View>
        <Icon icon={ChevronRight} isMirrored size={18} color="muted" />
      </Pressable>
      {hasAgreedDeal(conversation.deal_state) && !isKeyboardVisible && (
        <DealActions conversation={conversation} />
      )}
    </View>
  )
}

export default DealStrip
