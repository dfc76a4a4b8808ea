import { API_PREFIX, endpoints } from "@sekka/contract"
import supertest from "supertest"

/** Calls the contract's endpoints by name, as the holder of `token` or as nobody. */
export const createApiClient = (origin, token = undefined) => {
  /** Returns the Supertest request, whatever its status turns out to be. */
  const request = (endpointName, { params = {}, query = {}, body, file } = {}) => {
    const { method, path, fileField } = endpoints[endpointName]
    const url =
      API_PREFIX + path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]))
    const pending = supertest(origin)[method.toLowerCase()](url).query(query)
    if (token) pending.auth(token, { type: "bearer" })
    return file ? pending.field(body ?? {}).attach(fileField, file, "upload") : pending.send(body)
  }

  /** Returns the response body, and throws unless the status is 200. */
  const call = async (endpointName, input = undefined) => {
    const response = await request(endpointName, input)
    if (response.status !== 200)
      throw new Error(`${endpointName} returned ${response.status}: ${response.text}`)
    return response.body
  }

  return { request, call }
}
