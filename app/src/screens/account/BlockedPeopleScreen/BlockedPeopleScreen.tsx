import type { Block } from "@sekka/contract"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import PersonAvatar from "#components/PersonAvatar/PersonAvatar.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Text from "#components/Text/Text.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useFormatters } from "#hooks/useFormatters.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useUnblockUser } from "#services/blocks/useBlocks.ts"

const BlockedPersonRow = ({ block: { person, created_at: createdAt } }: { block: Block }) => {
  const { t } = useTranslation("account")
  const { formatDaysAgo } = useFormatters()
  const unblock = useUnblockUser()
  const name = person.name ?? t("unnamed_person")

  const handleUnblock = () =>
    unblock.mutate(
      { params: { user_id: person.id } },
      { onSuccess: () => showToast(t("unblock_done", { name })) },
    )

  return (
    <ListRow
      leading={<PersonAvatar person={person} />}
      label={name}
      description={t("blocked_when", { when: formatDaysAgo(createdAt) })}
      trailing={
        <Button
          variant="outline"
          size="medium"
          label={t("unblock")}
          accessibilityLabel={t("unblock_person", { name })}
          isLoading={unblock.isPending}
          onPress={handleUnblock}
        />
      }
    />
  )
}

const BlockedPeopleScreen = ({ navigation }: StackScreenProps<"BlockedPeople">) => {
  const { t } = useTranslation("account")
  const blocks = useApiInfiniteQuery("listBlocks", { query: {} })
  return (
    <Screen header={<ScreenHeader title={t("blocked_title")} />}>
      <PagedList
        variant="row"
        query={blocks}
        keyExtractor={(block) => block.blocked_id}
        renderItem={(block) => <BlockedPersonRow key={block.blocked_id} block={block} />}
        header={
          blocks.items.length > 0 && (
            <Text variant="small" color="muted" className="pb-2">
              {t("blocked_hint")}
            </Text>
          )
        }
        empty={
          <EmptyState
            illustration="people"
            icon={ShieldCheck}
            title={t("blocked_empty_title")}
            message={t("blocked_empty_message")}
            action={{ label: t("back_to_account"), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  )
}

export default BlockedPeopleScreen
