import {
  API_PREFIX,
  endpoints,
  errorBodySchema,
  type Endpoint,
  type EndpointName,
} from "@sekka/contract"
import axios, { isAxiosError, type AxiosError, type AxiosRequestConfig } from "axios"
import type { i18n as I18n } from "i18next"
import type { AppPorts } from "#ports/AppPorts.ts"
import { ApiError } from "./ApiError.ts"
import type { ApiInput, ApiOutput, CallApi, Upload } from "./apiTypes.ts"

const READ_TIMEOUT_MS = 20_000
const WRITE_TIMEOUT_MS = 60_000
const UPLOAD_TIMEOUT_MS = 300_000

interface RequestParts extends Partial<Upload> {
  params?: Record<string, unknown>
  query?: object
  body?: object
}

interface ApiClientOptions extends Pick<AppPorts, "apiUrl" | "httpAdapter"> {
  i18n: I18n
  token: string | null
  onUnauthorized: () => void
  onNetworkError: () => void
}

const fillPath = (path: string, params: Record<string, unknown> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])))

const encodeBody = (endpoint: Endpoint, parts: RequestParts): AxiosRequestConfig => {
  if (endpoint.method === "GET") return { timeout: READ_TIMEOUT_MS }
  if (!endpoint.fileField) return { data: parts.body, timeout: WRITE_TIMEOUT_MS }

  // React Native and browsers type the file argument differently.
  const form: { append(name: string, value: unknown): void } = new FormData()
  for (const [name, value] of Object.entries(parts.body ?? {})) {
    if (value !== undefined) form.append(name, String(value))
  }
  form.append(endpoint.fileField, parts.file)
  return {
    data: form,
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => parts.onProgress?.(progress),
  }
}

const toApiError = ({ response }: AxiosError, i18n: I18n) => {
  if (!response) {
    return new ApiError(null, { code: "network", message: i18n.t("shell:error_network") })
  }
  // A proxy in front of the server may answer in a format of its own.
  const fallback = { code: "unexpected", message: i18n.t("shell:error_unexpected") }
  return new ApiError(
    response.status,
    errorBodySchema.safeParse(response.data).data?.error ?? fallback,
  )
}

/** Returns a function that calls any endpoint of the contract and rejects with an ApiError. */
export const createApiClient = (options: ApiClientOptions): CallApi => {
  const { apiUrl, httpAdapter, i18n, token, onUnauthorized, onNetworkError } = options
  const http = axios.create({ baseURL: apiUrl + API_PREFIX, adapter: httpAdapter })

  return async <Name extends EndpointName>(
    name: Name,
    input: ApiInput<Name>,
    signal?: AbortSignal,
  ) => {
    const endpoint: Endpoint = endpoints[name]
    const parts = input as RequestParts
    const bodyConfig = encodeBody(endpoint, parts)
    try {
      const response = await http.request<ApiOutput<Name>>({
        ...bodyConfig,
        method: endpoint.method,
        url: fillPath(endpoint.path, parts.params),
        params: parts.query,
        paramsSerializer: { indexes: null },
        headers: {
          ...bodyConfig.headers,
          "Accept-Language": i18n.language,
          Authorization: token && `Bearer ${token}`,
        },
        signal,
      })
      return response.data
    } catch (error) {
      if (!isAxiosError(error)) throw error
      if (error.response?.status === 401 && token) onUnauthorized()
      if (!error.response && !signal?.aborted) onNetworkError()
      throw toApiError(error, i18n)
    }
  }
}
