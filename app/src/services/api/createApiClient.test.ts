import { AxiosError } from "axios"
import { createI18n } from "#locales/createI18n.ts"
import {
  createInMemoryApi,
  failWithNetworkError,
  refuseWith,
} from "../../../../test/app/inMemoryApi.ts"
import { createApiClient } from "./createApiClient.ts"

const i18n = createI18n("ar")

const createClient = (handlers) => {
  const api = createInMemoryApi(handlers)
  const callbacks = { onUnauthorized: jest.fn(), onNetworkError: jest.fn() }
  const callApi = createApiClient({
    apiUrl: "http://sekka.test",
    httpAdapter: api.adapter,
    i18n,
    token: "token-1",
    ...callbacks,
  })
  return { callApi, api, ...callbacks }
}

it("sends the token and the language", async () => {
  const { callApi } = createClient({ getMe: (_input, { headers }) => headers })
  expect(await callApi("getMe", {})).toMatchObject({
    Authorization: "Bearer token-1",
    "Accept-Language": "ar",
  })
})

it("keeps an id from a link inside its path segment", async () => {
  const { callApi, api } = createClient({ getJob: {} })
  await callApi("getJob", { params: { id: "../me" } })
  expect(api.getCalls("getJob")).toMatchObject([{ params: { id: "..%2Fme" } }])
})

it("rejects with the server's code, message and fields", async () => {
  const details = { code: "invalid_input", fields: { name: "Too long" } }
  const { callApi } = createClient({ updateMe: refuseWith(422, "Check the form", details) })
  await expect(callApi("updateMe", { body: {} })).rejects.toMatchObject({
    status: 422,
    message: "Check the form",
    ...details,
  })
})

it("words a lost connection in the person's language", async () => {
  const { callApi } = createClient({ getMe: failWithNetworkError })
  await expect(callApi("getMe", {})).rejects.toMatchObject({
    status: null,
    message: i18n.t("shell:error_network"),
  })
})

it("does not show a proxy's error page", async () => {
  const response = { status: 502, data: "<h1>Bad Gateway</h1>" }
  const { callApi } = createClient({
    getMe: () => Promise.reject(new AxiosError("", "", undefined, null, response)),
  })
  await expect(callApi("getMe", {})).rejects.toThrow(i18n.t("shell:error_unexpected"))
})

it.each([
  [401, 1],
  [403, 0],
])("on a %i ends the session %i times", async (status, expectedCount) => {
  const { callApi, onUnauthorized } = createClient({ getMe: refuseWith(status, "Refused") })
  await expect(callApi("getMe", {})).rejects.toThrow("Refused")
  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount)
})
