import type { Page } from "@sekka/contract"
import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from "@tanstack/react-query"
import { useMemo } from "react"
import { useServices } from "#services/ServicesContext.ts"
import type { ApiError } from "./ApiError.ts"
import type { ApiInput, ApiOutput, PagedEndpointName, PageItem } from "./apiTypes.ts"
import { getInfiniteQueryKey, type ApiPages, type Cursor } from "./queryKeys.ts"
import { getPersistenceOptions, type PersistenceOption } from "./useApiQuery.ts"
import { useRefetchOnScreenFocus } from "./useRefetchOnScreenFocus.ts"

type ApiInfiniteQueryOptions<Name extends PagedEndpointName> = PersistenceOption &
  Omit<
    UseInfiniteQueryOptions<ApiOutput<Name>, ApiError, ApiPages<Name>, QueryKey, Cursor>,
    "queryKey" | "queryFn" | "meta" | "initialPageParam" | "getNextPageParam"
  >

const addCursor = <Input extends object>(input: Input & { query?: object }, cursor: Cursor) => ({
  ...input,
  query: { ...input.query, cursor },
})

/** `useInfiniteQuery` for a paged endpoint. The result also has `items`: all pages in one list. */
export const useApiInfiniteQuery = <Name extends PagedEndpointName>(
  name: Name,
  input: ApiInput<Name>,
  { isPersisted, ...options }: ApiInfiniteQueryOptions<Name> = {},
) => {
  type ItemPage = Page<PageItem<Name>>
  const { callApi } = useServices()
  const queryKey = getInfiniteQueryKey(name, input)
  useRefetchOnScreenFocus(queryKey)
  const query = useInfiniteQuery<ApiOutput<Name>, ApiError, ApiPages<Name>, QueryKey, Cursor>({
    queryKey,
    queryFn: ({ pageParam, signal }) => callApi(name, addCursor(input, pageParam), signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => (page as ItemPage).next_cursor,
    ...getPersistenceOptions(isPersisted),
    ...options,
  })

  const pages = query.data?.pages as ItemPage[] | undefined
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages])
  return { ...query, items }
}
