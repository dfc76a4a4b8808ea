import { useNavigation } from "@react-navigation/native"
import { selectableRoleSchema, type SelectableRole } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Logo from "#components/Logo/Logo.tsx"
import SegmentedControl from "#components/SegmentedControl/SegmentedControl.tsx"
import { AREAS } from "#navigation/areas/index.ts"
import type { TabParams } from "#navigation/routes.ts"
import { getTabNames } from "#navigation/tabs.ts"
import { useActiveRole } from "#services/session/useActiveRole.ts"
import { spacing } from "#theme/tokens.ts"

const HEADER_ACTIONS = AREAS.flatMap((area) => area.headerActions ?? [])
// Narrower than this, or with large text, the role switch needs the wordmark's room.
const MIN_WIDTH_FOR_WORDMARK = 340

interface TabsHeaderProps {
  focusedTabName: keyof TabParams | undefined
}

const TabsHeader = ({ focusedTabName }: TabsHeaderProps) => {
  const { t } = useTranslation("shell")
  const insets = useSafeAreaInsets()
  const { width, fontScale } = useWindowDimensions()
  const navigation = useNavigation()
  const { activeRole, switchRole } = useActiveRole()

  const handleRoleChange = (role: SelectableRole) => {
    switchRole(role)
    const tabNames = getTabNames(role)
    const [homeTabName] = tabNames
    if (homeTabName && !tabNames.some((name) => name === focusedTabName)) {
      navigation.navigate("Tabs", { screen: homeTabName })
    }
  }

  return (
    <View className="bg-white" style={{ paddingTop: insets.top }}>
      <View
        className="flex-row items-center pe-1.5 ps-4"
        style={{ minHeight: spacing.headerHeight }}
      >
        <Logo hasWordmark={width / fontScale >= MIN_WIDTH_FOR_WORDMARK} />
        <View className="flex-1" />
        <SegmentedControl
          isCompact
          label={t("role_switch")}
          options={selectableRoleSchema.options.map((role) => ({
            value: role,
            label: t(`role_${role}`),
          }))}
          value={activeRole}
          onChange={handleRoleChange}
          className="me-1"
        />
        {HEADER_ACTIONS.map((HeaderAction, index) => (
          <HeaderAction key={index} />
        ))}
      </View>
    </View>
  )
}

export default TabsHeader
