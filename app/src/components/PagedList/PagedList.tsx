import { FlashList, type FlashListProps } from "@shopify/flash-list"
import { useMemo, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import QueryView, { type QueryState } from "#components/QueryView/QueryView.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import { useRefreshControl } from "#hooks/useRefreshControl.tsx"
import PagedListFooter, { type PagingState } from "./PagedListFooter.tsx"

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: 8, paddingBottom: 24 } })

const CardGap = () => <View className="h-3" />
const RowDivider = () => <View className="mx-4 h-px bg-hairline" />

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "getItemType" | "onViewableItemsChanged" | "viewabilityConfig" | "testID"
> {
  /** A `useInfiniteQuery` result whose pages hold `items`. */
  query: QueryState<{ pages: readonly { items: readonly Item[] }[] }> & PagingState
  renderItem: (item: Item, index: number) => ReactNode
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
  renderItem,
  variant = "card",
  header,
  empty,
  skeleton = <ListSkeleton variant={variant} />,
  ...listProps
}: PagedListProps<Item>) => {
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data])
  const refreshControl = useRefreshControl(query.refetch)

  const handleEndReached = () => {
    if (query.hasNextPage && query.fetchStatus === "idle") void query.fetchNextPage()
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      renderItem={({ item, index }) => <View className="px-4">{renderItem(item, index)}</View>}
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
      // Left on, this would keep a newly added first item scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

export default PagedList
