import clsx from "clsx"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import Skeleton from "./Skeleton.tsx"
import SkeletonGroup from "./SkeletonGroup.tsx"

const HeadingSkeleton = ({ shape }: { shape: "tile" | "round" }) => (
  <View className="flex-row items-center gap-3">
    <Skeleton shape={shape} className="h-11 w-11" />
    <View className="flex-1 gap-2">
      <Skeleton className="h-3.5 w-3/5" />
      <Skeleton className="h-3 w-4/5" />
    </View>
  </View>
)

interface ListSkeletonProps {
  variant?: "card" | "row"
  count?: number
  /** Turn off inside a parent that already has the gutter. */
  hasGutter?: boolean
}

const ListSkeleton = ({
  variant = "card",
  count = variant === "card" ? 3 : 6,
  hasGutter = true,
}: ListSkeletonProps) => (
  <SkeletonGroup
    className={clsx("py-2", hasGutter && "px-4", variant === "card" ? "gap-3" : "gap-6")}
  >
    {Array.from({ length: count }, (_, index) =>
      variant === "row" ? (
        <HeadingSkeleton key={index} shape="round" />
      ) : (
        <Card key={index} className="gap-3">
          <HeadingSkeleton shape="tile" />
          <Skeleton className="h-5 w-2/5" />
          <Skeleton shape="tile" className="h-10" />
        </Card>
      ),
    )}
  </SkeletonGroup>
)

export default ListSkeleton
