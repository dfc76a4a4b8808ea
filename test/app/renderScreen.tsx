import { createNativeStackNavigator } from "@react-navigation/native-stack"
import AppProviders from "@sekka/app/AppProviders.tsx"
import AccountProvider from "@sekka/app/navigation/AccountProvider.tsx"
import NavigationRoot from "@sekka/app/navigation/NavigationRoot.tsx"
import SocketProvider from "@sekka/app/services/socket/SocketProvider.tsx"
import { render, screen } from "@testing-library/react-native"
import { View } from "react-native"
import { createTestDevice } from "./testDevice.ts"

const Stack = createNativeStackNavigator()

/**
 * Renders one screen or component for a signed-in person, without loading the rest of the app.
 * `params` are its route's, and the other options are those of createTestDevice. The result's
 * `onNavigate` mock receives `(routeName, params)`, or an action type such as "GO_BACK".
 */
export const renderScreen = async (Component, { params = undefined, ...options } = {}) => {
  const device = createTestDevice(options)
  const onNavigate = jest.fn()

  const launchScreen = async () => {
    render(
      <AppProviders ports={device.ports}>
        <AccountProvider>
          <SocketProvider token="test-token">
            <NavigationRoot
              onUnhandledAction={({ type, payload }) =>
                onNavigate(payload?.name ?? type, payload?.params)
              }
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="ScreenUnderTest" component={Component} initialParams={params} />
              </Stack.Navigator>
              <View testID="screen-mounted" />
            </NavigationRoot>
          </SocketProvider>
        </AccountProvider>
      </AppProviders>,
    )
    await screen.findByTestId("screen-mounted", { includeHiddenElements: true })
  }

  await launchScreen()
  return {
    ...device,
    onNavigate,
    /** Closes the app and opens the screen again on the same device. */
    restart: async () => {
      screen.unmount()
      await launchScreen()
    },
  }
}
