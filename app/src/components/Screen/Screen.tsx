import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import clsx from "clsx"
import { use, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { spacing } from "#theme/tokens.ts"
import ScreenFooter from "./components/ScreenFooter.tsx"
import ScrollingBody from "./components/ScrollingBody.tsx"

const styles = StyleSheet.create({ fill: { flex: 1 } })

interface ScreenProps {
  header?: ReactNode
  /** The main action, pinned above the safe area and the keyboard. */
  footer?: ReactNode
  /** Scrolls the content inside the gutter, keeping the focused field above the keyboard. */
  isScrollable?: boolean
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => Promise<unknown>
  /** Lets the content run under the status bar. */
  isFullBleed?: boolean
  contentClassName?: string
  testID?: string
  children: ReactNode
}

const Screen = ({
  header,
  footer,
  isScrollable = false,
  onRefresh,
  isFullBleed = false,
  contentClassName,
  testID,
  children,
}: ScreenProps) => {
  const insets = useSafeAreaInsets()
  // Inside the tabs, the navigator's header and tab bar cover the insets.
  const isInTabs = use(BottomTabBarHeightContext) !== undefined
  const bottomInset = isInTabs ? 0 : insets.bottom
  // `automaticOffset` measures once, possibly before the view is mounted, and then assumes zero.
  const topOffset = isInTabs ? insets.top + spacing.headerHeight : 0

  return (
    <View
      testID={testID}
      className="flex-1 bg-white"
      style={{ paddingTop: isFullBleed || isInTabs ? 0 : insets.top, paddingBottom: bottomInset }}
    >
      {header}
      {isScrollable ? (
        <ScrollingBody footer={footer} bottomInset={bottomInset} onRefresh={onRefresh}>
          <View className={clsx("grow px-4 pb-6 pt-2", contentClassName)}>{children}</View>
        </ScrollingBody>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={topOffset}
          style={styles.fill}
        >
          <View className={clsx("flex-1", contentClassName)}>{children}</View>
          {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </KeyboardAvoidingView>
      )}
    </View>
  )
}

export default Screen
