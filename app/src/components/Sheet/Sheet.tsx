import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet"
import X from "lucide-react-native/icons/x"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"
import { spacing } from "#theme/tokens.ts"
import SheetBackdrop from "./components/SheetBackdrop.tsx"
import SheetBackground from "./components/SheetBackground.tsx"
import SheetHandle from "./components/SheetHandle.tsx"
import { SheetContext } from "./SheetContext.ts"
import { useSheetPresentation } from "./useSheetPresentation.ts"

const FULL_HEIGHT_SNAP_POINTS = ["100%"]
const TOP_MARGIN = 40
const ANIMATION = { duration: 250 }

export interface SheetControlProps {
  isOpen: boolean
  onClose: () => void
}

interface SheetProps extends SheetControlProps {
  title: string
  /** Actions pinned under the scrolling content. */
  footer?: ReactNode
  /** A fixed height, for content that changes size, such as search results. */
  isFullHeight?: boolean
  /** Rendered in a portal: keep the state of a text input in a component inside the sheet. */
  children: ReactNode
}

const OpenSheet = ({ onClose, title, footer, isFullHeight = false, children }: SheetProps) => {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { modalRef, handleDismiss } = useSheetPresentation(onClose)
  const [footerHeight, setFooterHeight] = useState(0)
  const bottomPadding = insets.bottom + spacing.gutter

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + TOP_MARGIN}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <SheetContext value={true}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="flex-1"
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
            <View className="bg-white">
              <View className="flex-row items-center gap-2 pb-1 pe-1.5 ps-4">
                <Text role="heading" variant="header" numberOfLines={3} className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} size={20} color="muted" label={t("close")} onPress={onClose} />
              </View>
            </View>
            <View className="px-4" style={{ paddingBottom: footer ? footerHeight : bottomPadding }}>
              {children}
            </View>
          </BottomSheetScrollView>
          {footer ? (
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              className="absolute inset-x-0 bottom-0 gap-2 bg-white px-4 pt-4"
              style={{ paddingBottom: bottomPadding }}
            >
              {footer}
            </View>
          ) : null}
        </View>
      </SheetContext>
    </BottomSheetModal>
  )
}

/** A bottom sheet whose content is mounted only while it is open. */
const Sheet = (props: SheetProps) => (props.isOpen ? <OpenSheet {...props} /> : null)

export default Sheet
