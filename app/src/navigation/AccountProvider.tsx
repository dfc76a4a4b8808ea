import { useEffect, type PropsWithChildren } from "react"
import QueryView from "#components/QueryView/QueryView.tsx"
import LaunchScreen from "#screens/shell/LaunchScreen/LaunchScreen.tsx"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import PageViewerProvider from "#services/pageViewer/PageViewerProvider.tsx"
import { usePorts } from "#services/ServicesContext.ts"
import { CurrentUserContext } from "#services/session/useCurrentUser.ts"

/** Renders `children` once the signed-in account is known, from the device's copy or the server. */
const AccountProvider = ({ children }: PropsWithChildren) => {
  const { crashReporter } = usePorts()
  const accountQuery = useApiQuery("getMe", {}, { isPersisted: true })
  const userId = accountQuery.data?.id ?? null

  useEffect(() => {
    crashReporter.setUserId(userId)
    return () => crashReporter.setUserId(null)
  }, [crashReporter, userId])

  return (
    <QueryView query={accountQuery} skeleton={<LaunchScreen />}>
      {(user) => (
        <CurrentUserContext value={user}>
          <PageViewerProvider>{children}</PageViewerProvider>
        </CurrentUserContext>
      )}
    </QueryView>
  )
}

export default AccountProvider
