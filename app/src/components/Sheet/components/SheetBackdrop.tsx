import { BottomSheetBackdrop, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet"

// The library's defaults announce English labels; screen readers use the close button instead.
const SheetBackdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.45}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
    accessibilityHint=""
  />
)

export default SheetBackdrop
