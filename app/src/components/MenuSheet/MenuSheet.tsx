import type { LucideIcon } from "lucide-react-native"
import ListRow from "#components/ListRow/ListRow.tsx"
import Sheet, { type SheetControlProps } from "#components/Sheet/Sheet.tsx"

export interface MenuItem {
  label: string
  description?: string
  icon: LucideIcon
  onPress: () => void
  isDestructive?: boolean
  isDisabled?: boolean
}

interface MenuSheetProps extends SheetControlProps {
  title: string
  items: readonly MenuItem[]
}

/** A list of actions. Choosing one closes the sheet first, so the action may open another. */
const MenuSheet = ({ items, ...sheetProps }: MenuSheetProps) => (
  <Sheet {...sheetProps}>
    {items.map((item) => (
      <ListRow
        key={item.label}
        {...item}
        hasChevron={false}
        onPress={() => {
          sheetProps.onClose()
          item.onPress()
        }}
      />
    ))}
  </Sheet>
)

export default MenuSheet
