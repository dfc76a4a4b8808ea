import { useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import { useRefreshControl } from "#hooks/useRefreshControl.tsx"
import ScreenFooter from "./ScreenFooter.tsx"

/** Room under the caret for the field's border and its error. */
const FIELD_CLEARANCE = 48

const styles = StyleSheet.create({ scrollView: { flex: 1 }, content: { flexGrow: 1 } })

interface ScrollingBodyProps {
  footer: ReactNode
  bottomInset: number
  onRefresh: (() => Promise<unknown>) | undefined
  children: ReactNode
}

const ScrollingBody = ({ footer, bottomInset, onRefresh, children }: ScrollingBodyProps) => {
  const [footerHeight, setFooterHeight] = useState(0)
  const refreshControl = useRefreshControl(onRefresh)

  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  )
}

export default ScrollingBody
