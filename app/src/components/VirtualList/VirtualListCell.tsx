import { useLayoutEffect, useRef } from "react"
import { View, type ViewProps } from "react-native"

/**
 * Layout events are asynchronous, and FlashList throws "index out of bounds" for one that arrives
 * after its row was removed. This cell forwards each event to its current handler only.
 */
const VirtualListCell = ({ onLayout, ...viewProps }: ViewProps) => {
  const onLayoutRef = useRef(onLayout)

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout
    return () => {
      onLayoutRef.current = undefined
    }
  }, [onLayout])

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />
}

export default VirtualListCell
