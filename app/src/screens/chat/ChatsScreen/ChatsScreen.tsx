import { CONVERSATION_SEARCH_LENGTH } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useDebounce } from "use-debounce"
import EmptyState from "#components/EmptyState/EmptyState.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import SearchField from "#components/SearchField/SearchField.tsx"
import Text from "#components/Text/Text.tsx"
import { useConversations } from "#services/chat/useConversations.ts"
import { useHistoryPrefetch } from "#services/chat/useMessageHistory.ts"
import ConversationRow from "./components/ConversationRow.tsx"
import NoChats from "./components/NoChats.tsx"

const SEARCH_DEBOUNCE_MS = 300

const ChatsScreen = () => {
  const { t } = useTranslation("chat")
  const [typedText, setTypedText] = useState("")
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS)
  const query = useConversations(searchText)
  useHistoryPrefetch(query.items)
  const hasNoChats = query.isSuccess && query.items.length === 0 && searchText === ""

  return (
    <Screen>
      <View className="gap-3 px-4 pt-2">
        <Text role="heading" variant="title">
          {t("chats_title")}
        </Text>
        {!hasNoChats && (
          <SearchField
            placeholder={t("search_chats")}
            maxLength={CONVERSATION_SEARCH_LENGTH}
            value={typedText}
            onChangeText={setTypedText}
          />
        )}
      </View>
      <PagedList
        variant="row"
        query={query}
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
            />
          )
        }
      />
    </Screen>
  )
}

export default ChatsScreen
