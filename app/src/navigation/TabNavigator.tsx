import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { useTranslation } from "react-i18next"
import { useActiveRole } from "#services/session/useActiveRole.ts"
import RoleTabBar from "./components/RoleTabBar.tsx"
import TabsHeader from "./components/TabsHeader.tsx"
import type { TabParams } from "./routes.ts"
import { getTabNames, TABS } from "./tabs.ts"

const Tab = createBottomTabNavigator<TabParams>()

/**
 * Registers the tabs of both roles and shows those of the active one. A link to a tab of the other
 * role therefore works, and switches the role.
 */
const TabNavigator = () => {
  const { t } = useTranslation("shell")
  const { activeRole, switchRole } = useActiveRole()
  // TABS is a constant, so these hooks run in the same order on every render.
  const badgeCounts = TABS.map((tab) => tab.useBadgeCount?.())

  return (
    <Tab.Navigator
      initialRouteName={getTabNames(activeRole)[0]}
      backBehavior="history"
      tabBar={(props) => <RoleTabBar {...props} />}
      layout={({ children, state }) => (
        <>
          <TabsHeader focusedTabName={state.routes[state.index]?.name} />
          {children}
        </>
      )}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, component, labelKey, icon: Icon, role }, index) => {
        const title = t(labelKey)
        const badgeCount = badgeCounts[index]
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title,
              tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
              tabBarBadge: badgeCount,
              tabBarAccessibilityLabel: badgeCount
                ? t("badge_label", { title, badgeCount })
                : title,
            }}
            listeners={{
              focus: () => {
                if (role && role !== activeRole) switchRole(role)
              },
            }}
          />
        )
      })}
    </Tab.Navigator>
  )
}

export default TabNavigator
