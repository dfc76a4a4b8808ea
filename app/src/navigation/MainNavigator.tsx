import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useAccountLanguageSync } from "#services/session/useAccountLanguageSync.ts"
import { AREAS } from "./areas/index.ts"
import { LINKING } from "./linking.ts"
import NavigationRoot from "./NavigationRoot.tsx"
import type { RootParams } from "./routes.ts"
import { STACK_SCREENS } from "./stackScreens.ts"
import TabNavigator from "./TabNavigator.tsx"

const Stack = createNativeStackNavigator<RootParams>()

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
