import clsx from "clsx"
import type { ReactNode } from "react"
import { View } from "react-native"
import Text from "#components/Text/Text.tsx"

const TAIL_RADIUS = 3

interface MessageBubbleProps {
  isOwn: boolean
  /** The last bubble of one sender's run has a pointed corner. */
  hasTail?: boolean
  text?: string
  className?: string
  children?: ReactNode
}

const MessageBubble = ({
  isOwn,
  hasTail = true,
  text,
  className,
  children,
}: MessageBubbleProps) => {
  const tailStyle = isOwn
    ? { borderBottomEndRadius: TAIL_RADIUS }
    : { borderBottomStartRadius: TAIL_RADIUS }
  return (
    <View
      className={clsx(
        "max-w-[82%] rounded-bubble px-3.5 py-2.5",
        isOwn ? "self-end bg-own-bubble" : "self-start bg-wash",
        className,
      )}
      style={hasTail ? tailStyle : undefined}
    >
      {text !== undefined && (
        <Text isUserText selectable color={isOwn ? "white" : "ink"}>
          {text}
        </Text>
      )}
      {children}
    </View>
  )
}

export default MessageBubble
