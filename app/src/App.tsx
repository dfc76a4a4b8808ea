import RootNavigator from "#navigation/RootNavigator.tsx"
import type { AppPorts } from "#ports/AppPorts.ts"
import AppProviders from "./AppProviders.tsx"

interface AppProps {
  ports: AppPorts
}

const App = ({ ports }: AppProps) => (
  <AppProviders ports={ports}>
    <RootNavigator />
  </AppProviders>
)

export default App
