import type { SavedSearch } from "@sekka/contract"
import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import IconTile from "#components/IconTile/IconTile.tsx"
import Tag from "#components/Tag/Tag.tsx"
import Text from "#components/Text/Text.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"

interface SavedSearchCardProps {
  search: SavedSearch
  isUnfollowing: boolean
  onUnfollow: () => void
}

const SavedSearchCard = ({ search, isUnfollowing, onUnfollow }: SavedSearchCardProps) => {
  const { t } = useTranslation("notifications")
  const { language } = useLanguage()
  return (
    <Card className="flex-row items-start gap-3">
      <IconTile icon={Search} size={44} />
      <View className="min-h-11 flex-1 justify-center gap-1.5">
        <Text variant="cardTitle">{search.label}</Text>
        {search.chips.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {search.chips.map(({ id, label }) => (
              <Tag key={id} label={label[language]} />
            ))}
          </View>
        )}
      </View>
      <IconButton
        icon={X}
        size={20}
        color="muted"
        label={t("search_unfollow", { label: search.label })}
        isLoading={isUnfollowing}
        onPress={onUnfollow}
        className="-mx-2"
      />
    </Card>
  )
}

export default SavedSearchCard
