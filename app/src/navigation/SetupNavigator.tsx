import { createNativeStackNavigator } from "@react-navigation/native-stack"
import ConsentScreen from "#screens/onboarding/ConsentScreen/ConsentScreen.tsx"
import GovernorateScreen from "#screens/onboarding/GovernorateScreen/GovernorateScreen.tsx"
import NameScreen from "#screens/onboarding/NameScreen/NameScreen.tsx"
import NavigationRoot from "./NavigationRoot.tsx"
import type { SetupParams } from "./onboardingRoutes.ts"

const Stack = createNativeStackNavigator<SetupParams>()

/** The part of onboarding after sign-in. */
const SetupNavigator = () => (
  <NavigationRoot>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Name" component={NameScreen} />
      <Stack.Screen name="Governorate" component={GovernorateScreen} />
      <Stack.Screen name="Consent" component={ConsentScreen} />
    </Stack.Navigator>
  </NavigationRoot>
)

export default SetupNavigator
