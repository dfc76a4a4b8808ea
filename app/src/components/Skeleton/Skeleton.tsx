import clsx from "clsx"
import { View } from "react-native"

interface SkeletonProps {
  /** The block's size, such as "h-4 w-1/2". */
  className: string
  shape?: "line" | "tile" | "round"
}

const SHAPE_CLASS_NAMES = { line: "rounded-tag", tile: "rounded-tile", round: "rounded-full" }

/** One grey block. Wrap a screen's blocks in SkeletonGroup. */
const Skeleton = ({ className, shape = "line" }: SkeletonProps) => (
  <View className={clsx("bg-hairline", SHAPE_CLASS_NAMES[shape], className)} />
)

export default Skeleton
