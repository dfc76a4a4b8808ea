import type { RequirementFit } from "@sekka/contract"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleDashed from "lucide-react-native/icons/circle-dashed"
import CircleMinus from "lucide-react-native/icons/circle-minus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Icon from "#components/Icon/Icon.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import { useAddToAboutMe } from "#services/trackers/useAboutMe.ts"

const STATUS_ICONS = {
  met: { icon: CircleCheck, color: "success" },
  missing: { icon: CircleMinus, color: "warning" },
  unknown: { icon: CircleDashed, color: "control" },
} as const

const RequirementRow = ({ requirement }: { requirement: RequirementFit }) => {
  const { t } = useTranslation("trackers")
  const addition = useAddToAboutMe()
  const { label, quote, status, concepts } = requirement
  // With "Tableau or Power BI", one tap could not say which of the two the person has.
  const canAddSkill = status !== "met" && concepts.length === 1

  return (
    <View className="flex-row items-start gap-2.5">
      <View accessible role="img" aria-label={t(`fit_${status}`)} className="mt-0.5">
        <Icon {...STATUS_ICONS[status]} size={19} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text weight="medium" className="shrink">
              {label}
            </Text>
            {requirement.is_preferred && <Tag label={t("fit_preferred")} />}
          </View>
          {canAddSkill && (
            <Button
              variant="text"
              size="medium"
              label={t("fit_add_skill")}
              accessibilityLabel={`${t("fit_add_skill")}: ${label}`}
              isLoading={addition.isPending}
              onPress={() => addition.mutate({ body: { skills: concepts.map(({ id }) => id) } })}
              className="-my-2.5 -me-3"
            />
          )}
        </View>
        <Text variant="caption" color="muted" isUserText align="start">{`“${quote}”`}</Text>
      </View>
    </View>
  )
}

export default RequirementRow
