import type { JobPost } from "@sekka/contract"
import Clock from "lucide-react-native/icons/clock"
import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import { useFormatters } from "#hooks/useFormatters.ts"
import { useJobLabels } from "#hooks/useJobLabels.ts"
import { getDaysUntilExpiry } from "#services/hiring/posts.ts"

interface PostSummaryProps {
  post: JobPost
  titleVariant: "title" | "cardTitle"
}

const PostSummary = ({ post, titleVariant }: PostSummaryProps) => {
  const { t } = useTranslation("hiring")
  const { formatPay, formatDaysAgo } = useFormatters()
  const { subtitle: workplace } = useJobLabels({ ...post, company: null })
  const daysUntilExpiry = getDaysUntilExpiry(post)

  return (
    <View>
      <Text role="heading" variant={titleVariant} isUserText align="start" numberOfLines={3}>
        {post.title}
      </Text>
      <Text variant="caption" color="muted">
        {`${workplace} · ${formatDaysAgo(post.posted_at)}`}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-1.5">
        <Tag label={formatPay(post) ?? t("open_budget")} />
        {post.status === "closed" && <Tag icon={Lock} label={t("post_closed")} />}
        {daysUntilExpiry !== null && (
          <Tag tone="warning" icon={Clock} label={t("closes_in", { count: daysUntilExpiry })} />
        )}
      </View>
    </View>
  )
}

export default PostSummary
