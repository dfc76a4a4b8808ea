import { useServices } from "#services/ServicesContext.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import SocketProvider from "#services/socket/SocketProvider.tsx"
import AccountProvider from "./AccountProvider.tsx"
import { AREAS } from "./areas/index.ts"
import MainNavigator from "./MainNavigator.tsx"
import NavigationRoot from "./NavigationRoot.tsx"
import SetupNavigator from "./SetupNavigator.tsx"
import SignInNavigator from "./SignInNavigator.tsx"

const GATES = AREAS.flatMap((area) => area.gates ?? [])

interface AccountNavigatorProps {
  token: string
}

const AccountNavigator = ({ token }: AccountNavigatorProps) => {
  const user = useCurrentUser()
  const gate = GATES.find(({ isActive }) => isActive(user))

  if (gate) {
    return (
      <NavigationRoot>
        <gate.component />
      </NavigationRoot>
    )
  }
  if (!user.name || !user.city) return <SetupNavigator />
  return (
    <SocketProvider token={token}>
      <MainNavigator />
    </SocketProvider>
  )
}

/** Each session mounts its own tree, so no screen state passes from one account to the next. */
const RootNavigator = () => {
  const { token } = useServices()
  if (!token) return <SignInNavigator />
  return (
    <AccountProvider key={token}>
      <AccountNavigator token={token} />
    </AccountProvider>
  )
}

export default RootNavigator
