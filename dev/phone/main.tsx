import "@sekka/app/ports/native/polyfills.ts"
import type { PageViewerProps } from "@sekka/app/ports/AppPorts.ts"
import { createNativePorts } from "@sekka/app/ports/native/createNativePorts.ts"
import { registerApp } from "@sekka/app/registerApp.tsx"
import { resolveSamplePageUrl } from "../preview/resolveSamplePageUrl.ts"
import { createNotifeeGateway } from "./createNotifeeGateway.ts"

const nativePorts = createNativePorts({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:3000",
})

const SamplePageViewer = ({ url, onClose }: PageViewerProps) => (
  <nativePorts.PageViewer url={resolveSamplePageUrl(url, nativePorts.apiUrl)} onClose={onClose} />
)

registerApp({ ...nativePorts, PageViewer: SamplePageViewer, pushGateway: createNotifeeGateway() })
