import { uniqBy } from "es-toolkit"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import QueryView, { type QueryState } from "#components/QueryView/QueryView.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import VirtualList from "#components/VirtualList/VirtualList.tsx"
import { useRefreshControl } from "#hooks/useRefreshControl.tsx"
import PagedListFooter, { type PagingState } from "./PagedListFooter.tsx"
import { useResultsKey } from "./useResultsKey.ts"

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: 8, paddingBottom: 24 } })

const CardGap = () => <View className="h-3" />
const RowDivider = () => <View className="mx-4 h-px bg-hairline" />

interface PagedListProps<Item> {
  /** A `useInfiniteQuery` result whose pages hold `items`. */
  query: QueryState<{ pages: readonly { items: readonly Item[] }[] }> &
    PagingState & { isPlaceholderData: boolean }
  /** The search that `query` answers. The results of each new search start at the top. */
  search?: unknown
  renderItem: (item: Item) => ReactNode
  keyExtractor: (item: Item) => string
  /** Cards are spaced apart; rows are divided by hairlines. */
  variant?: "card" | "row"
  /** Scrolls with the list, and stays while it is loading or empty. */
  header?: ReactNode
  empty: ReactElement
  skeleton?: ReactElement
}

/** An endless list with pull to refresh and every loading state. It adds the gutter itself. */
const PagedList = <Item,>({
  query,
  search,
  renderItem,
  keyExtractor,
  variant = "card",
  header,
  empty,
  skeleton = <ListSkeleton variant={variant} />,
}: PagedListProps<Item>) => {
  // An item whose rank drops while the list is open can appear again on a later page.
  const items = uniqBy(query.data?.pages.flatMap((page) => page.items) ?? [], keyExtractor)
  const resultsKey = useResultsKey(search, query.isPlaceholderData)
  const refreshControl = useRefreshControl(query.refetch)

  const handleEndReached = () => {
    if (query.hasNextPage && query.fetchStatus === "idle") void query.fetchNextPage()
  }

  return (
    <VirtualList
      key={resultsKey}
      data={items}
      keyExtractor={keyExtractor}
      renderItem={({ item }) => <View className="px-4">{renderItem(item)}</View>}
      ItemSeparatorComponent={variant === "card" ? CardGap : RowDivider}
      ListHeaderComponent={header ? <View className="px-4">{header}</View> : null}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <View className="px-4">
          <PagedListFooter query={query} />
        </View>
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  )
}

export default PagedList
