import { QueryClientProvider } from "@tanstack/react-query"
import type { i18n as I18n } from "i18next"
import { useEffect, useMemo, useState, useSyncExternalStore, type PropsWithChildren } from "react"
import { useErrorBoundary } from "react-error-boundary"
import { Provider as StoreProvider } from "react-redux"
import type { AppPorts } from "#ports/AppPorts.ts"
import { monitorDeviceState } from "./offline/monitorDeviceState.ts"
import { ServicesContext } from "./ServicesContext.ts"
import { startServices, type StartedServices } from "./startServices.ts"

const SessionProvider = ({
  device,
  sessionManager,
  children,
}: PropsWithChildren<StartedServices>) => {
  const { subscribe, getSession, signIn, signOut } = sessionManager
  const session = useSyncExternalStore(subscribe, getSession)
  const services = useMemo(
    () => ({ ...device, ...session, signIn, signOut }),
    [device, session, signIn, signOut],
  )

  return (
    <ServicesContext value={services}>
      <StoreProvider store={device.store}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  )
}

interface ServicesProviderProps extends PropsWithChildren {
  ports: AppPorts
  i18n: I18n
}

/** Renders `children` once the device's saved state has loaded. */
const ServicesProvider = ({ ports, i18n, children }: ServicesProviderProps) => {
  const { showBoundary } = useErrorBoundary()
  const [services, setServices] = useState<StartedServices | null>(null)

  useEffect(() => monitorDeviceState(ports.apiUrl), [ports])
  useEffect(() => {
    startServices(ports, i18n).then(setServices, showBoundary)
  }, [ports, i18n, showBoundary])

  // Android remounts the app when it recreates the activity. A session left open would keep writing
  // its cache to storage, even after a later sign-out.
  useEffect(() => () => services?.sessionManager.closeSession(), [services])

  return services && <SessionProvider {...services}>{children}</SessionProvider>
}

export default ServicesProvider
