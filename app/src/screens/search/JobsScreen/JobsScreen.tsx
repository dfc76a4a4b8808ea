import { MAX_SEARCH_TEXT_LENGTH } from "@sekka/contract"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import JobCard from "#components/JobCard/JobCard.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import DebouncedSearchField from "#components/SearchField/DebouncedSearchField.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import { useJobResults, type JobSearch } from "#services/search/useJobResults.ts"
import JobFilterChips from "./components/JobFilterChips.tsx"
import JobResultsHeader from "./components/JobResultsHeader.tsx"
import NoJobs from "./components/NoJobs.tsx"

const JobsScreen = () => {
  const { t } = useTranslation("search")
  const [search, setSearch] = useState<JobSearch>({})
  const results = useJobResults(search)
  const firstPage = results.data?.pages[0]
  const isFiltered = Object.values(search).some(Boolean)
  const canFollow = Boolean(
    search.skill ?? search.city ?? search.isRemote ?? firstPage?.chips.length,
  )
  const followableQuery = canFollow && !results.isPlaceholderData ? firstPage?.query : undefined

  const updateSearch = (changes: JobSearch) => setSearch((current) => ({ ...current, ...changes }))

  const handleSearch = (text: string) =>
    updateSearch({ text: text || undefined, removedChipIds: undefined })

  return (
    <Screen>
      <View className="gap-2 px-4 pt-1">
        <DebouncedSearchField
          searchText={search.text ?? ""}
          onSearch={handleSearch}
          placeholder={t("search_placeholder")}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
        />
        <JobFilterChips
          search={search}
          typedChips={search.text ? (firstPage?.chips ?? []) : []}
          onChange={updateSearch}
        />
      </View>
      <PagedList
        query={results}
        search={search}
        keyExtractor={(job) => job.id}
        renderItem={(job) => <JobCard job={job} reason={job.reason} variant="compact" />}
        header={
          firstPage && firstPage.items.length > 0 ? (
            <JobResultsHeader
              results={firstPage}
              isFiltered={isFiltered}
              isUpdating={results.isPlaceholderData}
              followableQuery={followableQuery}
            />
          ) : null
        }
        empty={
          results.isPlaceholderData ? (
            <ListSkeleton />
          ) : (
            <NoJobs
              isFiltered={isFiltered}
              isFilteredByRate={search.fitsRate ?? false}
              followableQuery={followableQuery}
              onReset={() => setSearch({})}
            />
          )
        }
      />
    </Screen>
  )
}

export default JobsScreen
