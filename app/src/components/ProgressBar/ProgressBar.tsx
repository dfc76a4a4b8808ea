import clsx from "clsx"
import { View } from "react-native"

interface ProgressBarProps {
  label: string
  value: number
  max: number
  className?: string
}

const ProgressBar = ({ label, value, max, className }: ProgressBarProps) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={max}
    aria-valuenow={value}
    className={clsx("h-1 flex-row overflow-hidden rounded-full bg-hairline", className)}
  >
    <View
      className="rounded-full bg-brand"
      style={{ width: `${max > 0 ? (100 * value) / max : 0}%` }}
    />
  </View>
)

export default ProgressBar
