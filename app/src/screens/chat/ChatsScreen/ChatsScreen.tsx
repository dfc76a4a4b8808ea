import { CONVERSATION_SEARCH_LENGTH } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import DebouncedSearchField from "#components/SearchField/DebouncedSearchField.tsx"
import Text from "#components/Text/Text.tsx"
import { useConversations } from "#services/chat/useConversations.ts"
import { useHistoryPrefetch } from "#services/chat/useMessageHistory.ts"
import ConversationRow from "./components/ConversationRow.tsx"
import NoChats from "./components/NoChats.tsx"

const ChatsScreen = () => {
  const { t } = useTranslation("chat")
  const [searchText, setSearchText] = useState("")
  const query = useConversations(searchText)
  useHistoryPrefetch(query.items)
  const hasNoChats =
    query.isSuccess && !query.isPlaceholderData && query.items.length === 0 && searchText === ""

  return (
    <Screen>
      <View className="gap-3 px-4 pt-2">
        <Text role="heading" variant="title">
          {t("chats_title")}
        </Text>
        {!hasNoChats && (
          <DebouncedSearchField
            placeholder={t("search_chats")}
            maxLength={CONVERSATION_SEARCH_LENGTH}
            searchText={searchText}
            onSearch={setSearchText}
          />
        )}
      </View>
      <PagedList
        variant="row"
        query={query}
        search={searchText}
        keyExtractor={(conversation) => conversation.id}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        empty={
          hasNoChats ? (
            <NoChats />
          ) : (
            <EmptyState
              illustration="search"
              title={t("no_match_title")}
              message={t("no_match_message")}
              action={{
                label: t("clear_search"),
                variant: "outline",
                onPress: () => setSearchText(""),
              }}
            />
          )
        }
      />
    </Screen>
  )
}

export default ChatsScreen
