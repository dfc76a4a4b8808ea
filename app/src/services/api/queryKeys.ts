import type { EndpointName } from "@sekka/contract"
import type { DataTag, InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query"
import type { ApiInput, ApiOutput, PagedEndpointName } from "./apiTypes.ts"

export type Cursor = string | undefined
export type ApiPages<Name extends EndpointName> = InfiniteData<ApiOutput<Name>, Cursor>

// Every key starts with the endpoint's name, so `[name]` matches all of an endpoint's queries.
// The data tags let getQueryData and setQueryData infer their types.

/** The cache key of `useApiQuery(name, input)`. */
export const getQueryKey = <Name extends EndpointName>(name: Name, input: ApiInput<Name>) =>
  [name, input, "single"] as QueryKey as DataTag<QueryKey, ApiOutput<Name>>

/** The cache key of `useApiInfiniteQuery(name, input)`. */
export const getInfiniteQueryKey = <Name extends PagedEndpointName>(
  name: Name,
  input: ApiInput<Name>,
) => [name, input, "pages"] as QueryKey as DataTag<QueryKey, ApiPages<Name>>

export const refetchIfStale = (queryClient: QueryClient, queryKey: QueryKey) =>
  void queryClient.refetchQueries(
    { queryKey, exact: true, stale: true, type: "active" },
    { cancelRefetch: false },
  )

/** Marks every query of these endpoints stale. Each is refetched when its screen is next focused. */
export const markEndpointsStale = (queryClient: QueryClient, names: readonly EndpointName[]) => {
  for (const name of names)
    void queryClient.invalidateQueries({ queryKey: [name], refetchType: "none" })
}

/** Marks every query of these endpoints stale and refetches those on screen. */
export const invalidateEndpoints = (queryClient: QueryClient, names: readonly EndpointName[]) => {
  for (const name of names) void queryClient.invalidateQueries({ queryKey: [name] })
}
