import { usePorts } from "#services/ServicesContext.ts"

/** Returns a function that asks for permission to notify. Call it right after the person opts in. */
export const usePushPermission = () => {
  const { pushGateway, crashReporter } = usePorts()
  return () => void pushGateway?.register().catch(crashReporter.reportError)
}
