import { MAX_BROWSE_TEXT_LENGTH } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import FreelancerCard from "#components/FreelancerCard/FreelancerCard.tsx"
import FreelancerCardSkeleton from "#components/FreelancerCard/FreelancerCardSkeleton.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import DebouncedSearchField from "#components/SearchField/DebouncedSearchField.tsx"
import { useBrowseResults } from "#services/freelancers/useBrowseResults.ts"
import FilterChips from "./components/FilterChips.tsx"
import NoResults from "./components/NoResults.tsx"
import ResultsHeader from "./components/ResultsHeader.tsx"
import TradeShortcuts from "./components/TradeShortcuts.tsx"
import { useBrowseSearch } from "./useBrowseSearch.ts"

const BrowseScreen = () => {
  const { t } = useTranslation("freelancers")
  const search = useBrowseSearch()
  const results = useBrowseResults(search.filters)
  const firstPage = results.data?.pages[0]
  const hasSubject = Boolean(search.filters.q ?? search.filters.skill)

  return (
    <Screen>
      <View className="gap-2 px-4 pt-1">
        <DebouncedSearchField
          searchText={search.text}
          onSearch={search.setText}
          placeholder={t("search_placeholder")}
          maxLength={MAX_BROWSE_TEXT_LENGTH}
        />
        <FilterChips search={search} recognized={firstPage?.recognized ?? []} />
      </View>
      <PagedList
        query={results}
        search={search.filters}
        keyExtractor={(freelancer) => freelancer.user_id}
        renderItem={(freelancer) => <FreelancerCard freelancer={freelancer} />}
        header={
          <>
            {!hasSubject && (
              <TradeShortcuts onSelect={(skill) => search.updateChoices({ skill })} />
            )}
            {firstPage && firstPage.count > 0 && (
              <ResultsHeader
                search={search}
                count={firstPage.count}
                isUpdating={results.isPlaceholderData}
              />
            )}
          </>
        }
        skeleton={<FreelancerCardSkeleton />}
        empty={
          results.isPlaceholderData ? (
            <FreelancerCardSkeleton />
          ) : (
            <NoResults search={search} alternatives={firstPage?.alternatives ?? null} />
          )
        }
      />
    </Screen>
  )
}

export default BrowseScreen
