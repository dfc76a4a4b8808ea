import Skeleton from "./Skeleton.tsx"
import SkeletonGroup from "./SkeletonGroup.tsx"

const FormSkeleton = () => (
  <SkeletonGroup className="gap-8 p-4">
    <Skeleton shape="tile" className="h-12" />
    <Skeleton shape="tile" className="h-12" />
    <Skeleton shape="tile" className="h-12" />
    <Skeleton shape="tile" className="h-28" />
  </SkeletonGroup>
)

export default FormSkeleton
