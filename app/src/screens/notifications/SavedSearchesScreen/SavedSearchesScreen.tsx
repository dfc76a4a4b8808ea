import type { SavedSearch } from "@sekka/contract"
import BellPlus from "lucide-react-native/icons/bell-plus"
import UserRound from "lucide-react-native/icons/user-round"
import { useTranslation } from "react-i18next"
import Button from "#components/Button/Button.tsx"
import Card from "#components/Card/Card.tsx"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import ListRow from "#components/ListRow/ListRow.tsx"
import QueryView from "#components/QueryView/QueryView.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ScreenHeader from "#components/ScreenHeader/ScreenHeader.tsx"
import Sheet from "#components/Sheet/Sheet.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import { showToast } from "#components/Toast/toastStore.ts"
import { useDisclosure } from "#hooks/useDisclosure.ts"
import type { StackScreenProps } from "#navigation/routes.ts"
import {
  useCreateSavedSearch,
  useDeleteSavedSearch,
  useSavedSearches,
} from "#services/notifications/useSavedSearches.ts"
import DigestStatus from "./components/DigestStatus.tsx"
import MutedTraits from "./components/MutedTraits.tsx"
import NewSearchForm from "./components/NewSearchForm.tsx"
import SavedSearchCard from "./components/SavedSearchCard.tsx"

const SavedSearchesScreen = ({ navigation }: StackScreenProps<"SavedSearches">) => {
  const { t } = useTranslation("notifications")
  const query = useSavedSearches()
  const creation = useCreateSavedSearch()
  const deletion = useDeleteSavedSearch()
  const sheet = useDisclosure()

  const handleUnfollow = ({ id, label, text, query: jobQuery }: SavedSearch) => {
    const restoreSearch = () =>
      creation.mutate({ body: { query: jobQuery, text: text ?? undefined } })
    const offerUndo = () =>
      showToast(t("search_unfollowed", { label }), {
        action: { label: t("undo"), onPress: restoreSearch },
      })
    deletion.mutate({ params: { id } }, { onSuccess: offerUndo })
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t("searches_title")} />}
      footer={<Button icon={BellPlus} label={t("search_add")} onPress={sheet.open} />}
      onRefresh={query.refetch}
      contentClassName="gap-3"
    >
      <QueryView query={query} skeleton={<ListSkeleton count={2} hasGutter={false} />}>
        {(searches) =>
          searches.length > 0 ? (
            <>
              <DigestStatus />
              {searches.map((search) => (
                <SavedSearchCard
                  key={search.id}
                  search={search}
                  isUnfollowing={deletion.isPending && deletion.variables.params.id === search.id}
                  onUnfollow={() => handleUnfollow(search)}
                />
              ))}
            </>
          ) : (
            <EmptyState
              illustration="search"
              title={t("searches_empty_title")}
              message={t("searches_empty_message")}
            />
          )
        }
      </QueryView>
      <Card variant="outline" padding="none" className="px-4 py-1">
        <ListRow
          icon={UserRound}
          label={t("profile_match")}
          description={t("profile_match_hint")}
          onPress={() => navigation.navigate("ProfileEditor")}
        />
      </Card>
      <MutedTraits />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t("search_add")}>
        <NewSearchForm onFollowed={sheet.close} />
      </Sheet>
    </Screen>
  )
}

export default SavedSearchesScreen
