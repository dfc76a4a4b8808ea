import { endpoints } from "@sekka/contract"
import { AxiosError } from "axios"

class Refusal extends Error {
  constructor(status, error) {
    super(error.message)
    this.response = { status, data: { error } }
  }
}

/** A handler that answers with the server's error shape. */
export const refuseWith =
  (status, message, { code = "refused", fields = undefined } = {}) =>
  () => {
    throw new Refusal(status, { code, message, fields })
  }

/** A handler whose response never arrives. */
export const failWithNetworkError = () => {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK)
}

const matchEndpoint = ({ method, url }) => {
  const matches = Object.entries(endpoints).flatMap(([name, endpoint]) => {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(url)
    return match && endpoint.method === method.toUpperCase()
      ? [{ name, params: match.groups && { ...match.groups } }]
      : []
  })
  // A literal segment wins over a parameter, as in /jobs/pasted and /jobs/:id.
  return matches.find(({ params }) => !params) ?? matches[0]
}

/**
 * The contract's endpoints in memory, behind an axios adapter. `handlers` maps an endpoint's name
 * to its response, or to a function of `{params, query, body}`. Any other endpoint answers 404.
 */
export const createInMemoryApi = (handlers) => {
  const calls = []

  const adapter = async (config) => {
    const { name, params } = matchEndpoint(config)
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data
    const input = { params, query: config.params, body }
    calls.push({ name, input })

    const handler = handlers[name] ?? refuseWith(404, `No handler for ${name}`)
    try {
      const data = typeof handler === "function" ? await handler(input, config) : handler
      return { status: 200, data: JSON.stringify(data), headers: {}, config }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, error.response)
    }
  }

  return {
    adapter,
    setHandler: (name, handler) => void (handlers[name] = handler),
    /** The `{params, query, body}` of each call to the endpoint, oldest first. */
    getCalls: (name) => calls.filter((call) => call.name === name).map(({ input }) => input),
  }
}
