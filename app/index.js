import "./src/ports/native/polyfills.ts"
import { createNativePorts } from "./src/ports/native/createNativePorts.ts"
import { registerApp } from "./src/registerApp.tsx"

registerApp(
  createNativePorts({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
)
