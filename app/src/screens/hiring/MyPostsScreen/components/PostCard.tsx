import { useNavigation } from "@react-navigation/native"
import type { JobPost } from "@sekka/contract"
import { Pressable, View } from "react-native"
import Card from "#components/Card/Card.tsx"
import PostMenu from "../../components/PostMenu.tsx"
import PostSummary from "../../components/PostSummary.tsx"
import RenewButton from "../../components/RenewButton.tsx"
import ApplicationCounts from "./ApplicationCounts.tsx"

const PostCard = ({ post }: { post: JobPost }) => {
  const navigation = useNavigation()
  return (
    <Card testID="post-card" className="gap-3">
      <Pressable
        role="link"
        onPress={() => navigation.navigate("Applications", { jobId: post.id })}
        className="gap-3 active:opacity-70"
      >
        <View className="pe-8">
          <PostSummary post={post} titleVariant="cardTitle" />
        </View>
        <ApplicationCounts post={post} />
      </Pressable>
      <RenewButton post={post} />
      {/* The key stops a recycled row from keeping another post's open sheet. */}
      <PostMenu key={post.id} post={post} className="absolute end-1.5 top-1.5" />
    </Card>
  )
}

export default PostCard
