import type { Page } from "@sekka/contract"
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query"
import type { Cursor } from "./queryKeys.ts"

/** Changes part of a query's cached data. Unlike `setQueryData`, it leaves a stale query stale. */
export const patchQueryData = <Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
) => {
  const state = queryClient.getQueryState<Data>(queryKey)
  if (state?.data === undefined) return

  queryClient.setQueryData(queryKey, update(state.data), { updatedAt: state.dataUpdatedAt })
  // Writing clears an invalidation, and a response in flight may predate this change.
  if (state.isInvalidated || state.fetchStatus === "fetching")
    void queryClient.invalidateQueries({ queryKey, exact: true })
}

/** Returns a paged query's data with `update` applied to the items of each page. */
export const mapPageItems = <ItemPage extends Page<unknown>>(
  data: InfiniteData<ItemPage, Cursor> | undefined,
  update: (items: ItemPage["items"]) => ItemPage["items"],
) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: update(page.items) })) }
