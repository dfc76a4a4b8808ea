import { range } from "es-toolkit"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import Skeleton from "#components/Skeleton/Skeleton.tsx"
import SkeletonGroup from "#components/Skeleton/SkeletonGroup.tsx"
import TileGrid from "#components/TileGrid/TileGrid.tsx"

const CARD_COUNT = 3

const FreelancerCardSkeleton = () => (
  <SkeletonGroup className="gap-3 px-4">
    {range(CARD_COUNT).map((index) => (
      <Card key={index} className="gap-3">
        <View className="flex-row items-center gap-3">
          <Skeleton shape="round" className="h-14 w-14" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-3/4" />
          </View>
        </View>
        <TileGrid>
          <Skeleton shape="tile" className="h-20" />
          <Skeleton shape="tile" className="h-20" />
          <Skeleton shape="tile" className="h-20" />
        </TileGrid>
        <Skeleton shape="tile" className="h-11" />
      </Card>
    ))}
  </SkeletonGroup>
)

export default FreelancerCardSkeleton
