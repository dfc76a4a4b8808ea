import clsx from "clsx"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { shadows } from "#theme/tokens.ts"

const VARIANT_CLASS_NAMES = {
  raised: "rounded-card bg-white",
  outline: "rounded-bubble border border-hairline bg-white",
  wash: "rounded-tile bg-wash",
  tinted: "rounded-bubble bg-brand-tint",
} as const

const PADDING_CLASS_NAMES = { regular: "p-4", compact: "p-3", none: "" } as const

interface CardProps {
  variant?: keyof typeof VARIANT_CLASS_NAMES
  padding?: keyof typeof PADDING_CLASS_NAMES
  /** Makes the whole card one button, so such a card must contain no other control. */
  onPress?: () => void
  accessibilityLabel?: string
  className?: string
  testID?: string
  children: ReactNode
}

const Card = ({
  variant = "raised",
  padding = "regular",
  onPress,
  accessibilityLabel,
  className,
  ...props
}: CardProps) => {
  const cardClassName = clsx(VARIANT_CLASS_NAMES[variant], PADDING_CLASS_NAMES[padding], className)
  const style = variant === "raised" ? shadows.card : undefined

  if (!onPress) return <View className={cardClassName} style={style} {...props} />
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(cardClassName, "active:opacity-70")}
      style={style}
      {...props}
    />
  )
}

export default Card
