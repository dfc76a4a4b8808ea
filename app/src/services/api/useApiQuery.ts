import type { EndpointName } from "@sekka/contract"
import { useQuery, type UseQueryOptions } from "@tanstack/react-query"
import { useCallback } from "react"
import { useServices } from "#services/ServicesContext.ts"
import type { ApiError } from "./ApiError.ts"
import type { ApiInput, ApiOutput, CallApi } from "./apiTypes.ts"
import { getQueryKey } from "./queryKeys.ts"
import { useRefetchOnScreenFocus } from "./useRefetchOnScreenFocus.ts"

export interface PersistenceOption {
  /** Keeps the result on the device, so that it shows offline and after a restart. */
  isPersisted?: boolean
}

type ApiQueryOptions<Name extends EndpointName, Data> = PersistenceOption &
  Omit<UseQueryOptions<ApiOutput<Name>, ApiError, Data>, "queryKey" | "queryFn" | "meta">

const createQueryOptions = <Name extends EndpointName, Data>(
  callApi: CallApi,
  name: Name,
  input: ApiInput<Name>,
  { isPersisted, ...options }: ApiQueryOptions<Name, Data>,
): UseQueryOptions<ApiOutput<Name>, ApiError, Data> => ({
  queryKey: getQueryKey(name, input),
  queryFn: ({ signal }) => callApi(name, input, signal),
  ...getPersistenceOptions(isPersisted),
  ...options,
})

export const getPersistenceOptions = (isPersisted = false) =>
  isPersisted ? { meta: { isPersisted }, gcTime: Infinity } : {}

/** `useQuery` for an endpoint of the contract. */
export const useApiQuery = <Name extends EndpointName, Data = ApiOutput<Name>>(
  name: Name,
  input: ApiInput<Name>,
  options: ApiQueryOptions<Name, Data> = {},
) => {
  const queryOptions = createQueryOptions(useServices().callApi, name, input, options)
  useRefetchOnScreenFocus(queryOptions.queryKey)
  return useQuery(queryOptions)
}

/** Returns a function that loads what `useApiQuery` would, ahead of need. */
export const useApiPrefetch = () => {
  const { callApi, queryClient } = useServices()
  return useCallback(
    <Name extends EndpointName>(
      name: Name,
      input: ApiInput<Name>,
      options: PersistenceOption & { staleTime?: number } = {},
    ) => {
      void queryClient.prefetchQuery(
        createQueryOptions<Name, ApiOutput<Name>>(callApi, name, input, options),
      )
    },
    [callApi, queryClient],
  )
}
