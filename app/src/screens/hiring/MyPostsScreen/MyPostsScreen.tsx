import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import Text from "#components/Text/Text.tsx"
import type { TabScreenProps } from "#navigation/routes.ts"
import { useJobPosts } from "#services/hiring/posts.ts"
import DraftCard from "./components/DraftCard.tsx"
import PostCard from "./components/PostCard.tsx"

const MyPostsScreen = ({ navigation }: TabScreenProps<"MyPosts">) => {
  const { t } = useTranslation("hiring")
  const posts = useJobPosts()
  const postAction = {
    icon: Plus,
    label: t("post_job"),
    onPress: () => navigation.navigate("PostJob"),
  }

  return (
    <Screen>
      <View className="min-h-12 flex-row items-center gap-2 px-4 pb-1">
        <Text role="heading" variant="title" className="flex-1">
          {t("my_posts")}
        </Text>
        {posts.items.length > 0 && <Button {...postAction} size="medium" />}
      </View>
      <PagedList
        query={posts}
        header={<DraftCard />}
        keyExtractor={({ id }) => id}
        renderItem={(post) => <PostCard post={post} />}
        empty={
          <EmptyState
            illustration="posts"
            title={t("posts_empty_title")}
            message={t("posts_empty_message")}
            action={postAction}
          />
        }
      />
    </Screen>
  )
}

export default MyPostsScreen
