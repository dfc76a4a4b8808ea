import type { StackScreenProps } from "#navigation/routes.ts"
import EditPost from "./components/EditPost.tsx"
import NewPost from "./components/NewPost.tsx"

const PostJobScreen = ({ navigation, route }: StackScreenProps<"PostJob">) => {
  const jobId = route.params?.jobId

  // A slow response can arrive after the person has left the screen.
  const handleSaved = () => {
    if (!navigation.isFocused()) return
    if (jobId) navigation.goBack()
    else navigation.popTo("Tabs", { screen: "MyPosts" })
  }

  return jobId ? (
    <EditPost jobId={jobId} onSaved={handleSaved} />
  ) : (
    <NewPost onSaved={handleSaved} />
  )
}

export default PostJobScreen
