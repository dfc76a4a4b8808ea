import { useState } from "react"
import { Platform, type TextInputContentSizeChangeEvent } from "react-native"

/** Sizes a multiline input to its content, between `minHeight` and `maxHeight`. */
export const useGrowingHeight = (value: string, minHeight: number, maxHeight: number) => {
  const [contentHeight, setContentHeight] = useState(minHeight)
  const height = value === "" ? minHeight : Math.min(Math.max(contentHeight, minHeight), maxHeight)

  const handleContentSizeChange = (event: TextInputContentSizeChangeEvent) =>
    setContentHeight(event.nativeEvent.contentSize.height)

  // Native inputs grow by themselves; a textarea needs an explicit height.
  return {
    heightStyle: Platform.OS === "web" ? { height } : { minHeight, maxHeight },
    handleContentSizeChange,
  }
}
