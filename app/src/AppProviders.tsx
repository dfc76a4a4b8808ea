import { useState, type PropsWithChildren } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { I18nextProvider } from "react-i18next"
import { StatusBar } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import DirectionRoot from "#components/DirectionRoot/DirectionRoot.tsx"
import ToastHost from "#components/Toast/ToastHost.tsx"
import { createI18n } from "#locales/createI18n.ts"
import type { AppPorts } from "#ports/AppPorts.ts"
import CrashScreen from "#screens/shell/CrashScreen/CrashScreen.tsx"
import ServicesProvider from "#services/ServicesProvider.tsx"

interface AppProvidersProps extends PropsWithChildren {
  ports: AppPorts
}

const AppProviders = ({ ports, children }: AppProvidersProps) => {
  const [i18n] = useState(() => createI18n(ports.deviceLanguage))
  const handleError = (error: unknown) => ports.crashReporter.reportError(error)

  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DirectionRoot>
              <StatusBar barStyle="dark-content" />
              <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
                <ServicesProvider ports={ports} i18n={i18n}>
                  {/* Recovering from a screen's crash keeps the services, and so the offline queue. */}
                  <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
                    {children}
                  </ErrorBoundary>
                </ServicesProvider>
              </ErrorBoundary>
              <ToastHost />
            </DirectionRoot>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  )
}

export default AppProviders
