import type { JobPost } from "@sekka/contract"
import clsx from "clsx"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import Text from "#components/Text/Text.tsx"

const ApplicationCounts = ({ post }: { post: JobPost }) => {
  const { t } = useTranslation("hiring")
  const { submitted, shortlisted, rejected } = post.application_counts
  const hasNew = submitted > 0

  return (
    <Card
      variant={hasNew ? "tinted" : "wash"}
      padding="compact"
      className="flex-row items-center gap-2.5"
    >
      {hasNew ? (
        <View aria-hidden className="flex-row">
          {post.new_applicants.map((person, index) => (
            <View
              key={person.id}
              className={clsx("rounded-full border-2 border-white", index > 0 && "-ms-2.5")}
            >
              <PersonAvatar person={person} size={32} />
            </View>
          ))}
        </View>
      ) : (
        <Icon icon={Users} size={18} color="muted" />
      )}
      <View className="flex-1">
        <Text variant={hasNew ? "label" : "small"} color={hasNew ? "brand" : "ink"}>
          {hasNew
            ? t("new_application_count", { count: submitted })
            : t("application_count", { count: shortlisted + rejected })}
        </Text>
        {shortlisted > 0 && (
          <Text variant="caption" color="muted">
            {t("shortlisted_total", { total: shortlisted })}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} isMirrored size={18} color={hasNew ? "brand" : "muted"} />
    </Card>
  )
}

export default ApplicationCounts
