import "../global.css"
import { registerRootComponent } from "expo"
import type { AppPorts } from "#ports/AppPorts.ts"
import App from "./App.tsx"

/** Starts the app with an entry point's ports. */
export const registerApp = (ports: AppPorts) => registerRootComponent(() => <App ports={ports} />)
