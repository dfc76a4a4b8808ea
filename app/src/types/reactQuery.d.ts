import "@tanstack/react-query"
import type { EndpointName } from "@sekka/contract"
import type { ApiError } from "#services/api/ApiError.ts"

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError
    queryMeta: { isPersisted?: boolean }
    mutationMeta: {
      invalidates?: readonly EndpointName[]
      isErrorHandled?: boolean
      isQueuedOffline?: boolean
    }
  }
}
