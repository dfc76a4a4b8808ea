import Skeleton from "#components/Skeleton/Skeleton.tsx"
import SkeletonGroup from "#components/Skeleton/SkeletonGroup.tsx"

const ProfileSkeleton = () => (
  <SkeletonGroup className="gap-3 px-4 pt-2">
    <Skeleton shape="tile" className="h-28" />
    <Skeleton shape="round" className="h-20 w-20" />
    <Skeleton className="h-6 w-1/2" />
    <Skeleton className="h-4 w-2/3" />
    <Skeleton shape="tile" className="h-14" />
    <Skeleton shape="tile" className="h-28" />
  </SkeletonGroup>
)

export default ProfileSkeleton
