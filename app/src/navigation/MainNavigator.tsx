import type { LinkingOptions } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useAccountLanguageSync } from "#services/session/useAccountLanguageSync.ts"
import { AREAS } from "./areas/index.ts"
import NavigationRoot from "./NavigationRoot.tsx"
import type { RootParams } from "./routes.ts"
import { STACK_SCREENS } from "./stackScreens.ts"
import TabNavigator from "./TabNavigator.tsx"
import { TABS } from "./tabs.ts"

const Stack = createNativeStackNavigator<RootParams>()

const mapNamesToPaths = (screens: { name: string; path?: string }[]) =>
  Object.fromEntries(screens.flatMap(({ name, path }) => (path ? [[name, path] as const] : [])))

const LINKING: LinkingOptions<RootParams> = {
  prefixes: ["sekka://"],
  config: {
    // Puts the tabs under a linked screen, so that going back stays in the app.
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: mapNamesToPaths(TABS) }, ...mapNamesToPaths(STACK_SCREENS) },
  },
}

const EFFECTS = AREAS.flatMap((area) => area.effects ?? [])

/** The signed-in app: one native stack over the tabs. */
const MainNavigator = () => {
  useAccountLanguageSync()
  return (
    <NavigationRoot linking={LINKING}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREENS.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {EFFECTS.map((Effect, index) => (
        <Effect key={index} />
      ))}
    </NavigationRoot>
  )
}

export default MainNavigator
