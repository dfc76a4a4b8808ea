import { runEntryPoint, stopOnSignal } from "@sekka/server/platform/runEntryPoint.ts"
import { readDevOptions } from "./devOptions.ts"
import { startDevServer } from "./startDevServer.ts"

await runEntryPoint(async () => {
  const server = await startDevServer(readDevOptions())
  stopOnSignal(server.stop)
  console.log(`Sekka's dev server is at ${server.origin}`)
})
