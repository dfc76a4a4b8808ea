import { useState } from "react"
import { View } from "react-native"
import JobCard from "#components/JobCard/JobCard.tsx"
import PagedList from "#components/PagedList/PagedList.tsx"
import Screen from "#components/Screen/Screen.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"
import { useResultsKey } from "#hooks/useResultsKey.ts"
import { useJobResults, type JobSearch } from "#services/search/useJobResults.ts"
import JobFilterChips from "./components/JobFilterChips.tsx"
import JobResultsHeader from "./components/JobResultsHeader.tsx"
import JobSearchField from "./components/JobSearchField.tsx"
import NoJobs from "./components/NoJobs.tsx"

const JobsScreen = () => {
  const [search, setSearch] = useState<JobSearch>({})
  // Changing the key resets the field, which keeps its own text.
  const [fieldKey, setFieldKey] = useState(0)
  const results = useJobResults(search)
  const listKey = useResultsKey(search, results.isPlaceholderData)
  const firstPage = results.data?.pages[0]
  const isFiltered = Object.values(search).some(Boolean)
  const canFollow = Boolean(
    search.skill ?? search.city ?? search.isRemote ?? firstPage?.chips.length,
  )
  const followableQuery = canFollow && !results.isPlaceholderData ? firstPage?.query : undefined

  const updateSearch = (changes: JobSearch) => setSearch((current) => ({ ...current, ...changes }))

  const handleSearch = (text: string) =>
    updateSearch({ text: text.trim() || undefined, removedChipIds: undefined })

  const handleReset = () => {
    setSearch({})
    setFieldKey(fieldKey + 1)
  }

  return (
    <Screen>
      <View className="gap-2 px-4 pt-1">
        <JobSearchField key={fieldKey} onSearch={handleSearch} />
        <JobFilterChips
          search={search}
          typedChips={search.text ? (firstPage?.chips ?? []) : []}
          onChange={updateSearch}
        />
      </View>
      <PagedList
        key={listKey}
        query={results}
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
              onReset={handleReset}
            />
          )
        }
      />
    </Screen>
  )
}

export default JobsScreen
