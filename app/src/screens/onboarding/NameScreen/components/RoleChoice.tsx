import { selectableRoleSchema, type SelectableRole } from "@sekka/contract"
import clsx from "clsx"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Route from "lucide-react-native/icons/route"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Field from "#components/Field/Field.tsx"
import Icon from "#components/Icon/Icon.tsx"
import IconTile from "#components/IconTile/IconTile.tsx"
import Text from "#components/Text/Text.tsx"

const ROLE_ICONS = { seeker: Route, hirer: Users }

interface RoleChoiceProps {
  value: SelectableRole
  onChange: (role: SelectableRole) => void
}

const RoleChoice = ({ value, onChange }: RoleChoiceProps) => {
  const { t } = useTranslation("onboarding")
  return (
    <Field label={t("role_label")} hint={t("role_hint")}>
      <View role="radiogroup" aria-label={t("role_label")} className="gap-2">
        {selectableRoleSchema.options.map((role) => {
          const isSelected = role === value
          return (
            <Pressable
              key={role}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`role_${role}`)}
              accessibilityHint={t(`role_${role}_description`)}
              onPress={() => onChange(role)}
              className={clsx(
                "flex-row items-center gap-3 rounded-bubble border-2 p-3 active:opacity-70",
                isSelected ? "border-brand" : "border-hairline",
              )}
            >
              <IconTile icon={ROLE_ICONS[role]} tone={isSelected ? "brand" : "neutral"} />
              <View className="flex-1">
                <Text variant="cardTitle">{t(`role_${role}`)}</Text>
                <Text variant="caption" color="muted">
                  {t(`role_${role}_description`)}
                </Text>
              </View>
              <Icon icon={CircleCheck} size={22} color={isSelected ? "brand" : "transparent"} />
            </Pressable>
          )
        })}
      </View>
    </Field>
  )
}

export default RoleChoice
