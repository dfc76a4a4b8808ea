import type { LinkingOptions } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import BirthDateScreen from "#screens/onboarding/BirthDateScreen/BirthDateScreen.tsx"
import CodeScreen from "#screens/onboarding/CodeScreen/CodeScreen.tsx"
import SignInScreen from "#screens/onboarding/SignInScreen/SignInScreen.tsx"
import UnderageScreen from "#screens/onboarding/UnderageScreen/UnderageScreen.tsx"
import WelcomeScreen from "#screens/onboarding/WelcomeScreen/WelcomeScreen.tsx"
import { isAwaitingCode, useSentCode } from "#services/session/useSentCode.ts"
import NavigationRoot from "./NavigationRoot.tsx"
import type { SignInParams } from "./onboardingRoutes.ts"

const Stack = createNativeStackNavigator<SignInParams>()

// No link leads into onboarding, and none describes a position in it.
const LINKING: LinkingOptions<SignInParams> = {
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: () => "/",
}

const CODE_STEP_STATE = { routes: [{ name: "Welcome" }, { name: "SignIn" }, { name: "Code" }] }

const SignInNavigator = () => {
  // A phone short of memory closes the app while the person fetches the code from their mail.
  const [sentCode] = useSentCode()
  return (
    <NavigationRoot
      linking={LINKING}
      initialState={isAwaitingCode(sentCode) ? CODE_STEP_STATE : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="BirthDate" component={BirthDateScreen} />
        <Stack.Screen name="Underage" component={UnderageScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  )
}

export default SignInNavigator
