// Chromium logs these itself, for a refusal that the app handles and for being offline.
const EXPECTED_NETWORK_LOG = /status of 4\d\d|ERR_INTERNET_DISCONNECTED/

const isExternal = ({ protocol, hostname }) =>
  protocol.startsWith("http") && hostname !== "127.0.0.1"

/** Appends to `problems` each console error, uncaught error and request that leaves the machine. */
export const watchForProblems = (context, problems) => {
  context.on("console", (message) => {
    if (message.type() !== "error" || EXPECTED_NETWORK_LOG.test(message.text())) return
    problems.push(`Console error: ${message.text()} (${message.location().url})`)
  })
  context.on("weberror", (webError) =>
    problems.push(`Uncaught error: ${webError.error().stack || webError.error()}`),
  )
  context.on("request", (request) => {
    if (isExternal(new URL(request.url()))) problems.push(`External request: ${request.url()}`)
  })
}
