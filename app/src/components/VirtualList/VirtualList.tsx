import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list"
import type { Ref } from "react"
import VirtualListCell from "./VirtualListCell.tsx"

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>
}

/** FlashList with the app's defaults. */
const VirtualList = <Item,>(props: VirtualListProps<Item>) => (
  <FlashList
    CellRendererComponent={VirtualListCell}
    // When enabled, this keeps a newly added first item scrolled out of view.
    maintainVisibleContentPosition={{ disabled: true }}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
)

export default VirtualList
