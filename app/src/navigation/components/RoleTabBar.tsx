import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import TabBar from "#components/TabBar/TabBar.tsx"
import { getTabNames } from "#navigation/tabs.ts"
import { useActiveRole } from "#services/session/useActiveRole.ts"

/** The tab bar with the active role's tabs only. */
const RoleTabBar = ({ state, ...props }: BottomTabBarProps) => {
  const tabNames: string[] = getTabNames(useActiveRole().activeRole)
  const routes = state.routes.filter((route) => tabNames.includes(route.name))
  const index = routes.findIndex((route) => route === state.routes[state.index])
  return <TabBar {...props} state={{ ...state, routes, index }} />
}

export default RoleTabBar
