import Skeleton from "#components/Skeleton/Skeleton.tsx"
import SkeletonGroup from "#components/Skeleton/SkeletonGroup.tsx"

const MessagesSkeleton = () => (
  <SkeletonGroup className="gap-3 p-4">
    <Skeleton shape="tile" className="h-14 w-3/5 self-end" />
    <Skeleton shape="tile" className="h-10 w-1/2" />
    <Skeleton shape="tile" className="h-16 w-2/3" />
    <Skeleton shape="tile" className="h-10 w-2/5 self-end" />
  </SkeletonGroup>
)

export default MessagesSkeleton
