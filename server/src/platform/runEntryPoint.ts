import { ConfigurationError } from "./environment.ts"

/** Runs a program's main function, and exits with status 1 if it fails. */
export const runEntryPoint = async (main: () => Promise<void>) => {
  try {
    await main()
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error)
    process.exit(1)
  }
}

/** Calls `stop` on the first SIGINT or SIGTERM, then exits. */
export const stopOnSignal = (stop: () => Promise<void>) => {
  const signalReceived = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve)
  })
  void signalReceived.then(stop).then(() => process.exit(0))
}
