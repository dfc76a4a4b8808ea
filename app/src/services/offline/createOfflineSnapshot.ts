import {
  dehydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
  type QueryClient,
} from "@tanstack/react-query"
import { orderBy } from "es-toolkit"

export const MAX_SNAPSHOT_CHARACTERS = 1_500_000
export const MAX_SNAPSHOT_PAGES = 5

type SavedQuery = DehydratedState["queries"][number]
type SavedMutation = DehydratedState["mutations"][number]

// Query data is immutable, so each value is measured once.
const characterCounts = new WeakMap<object, number>()

const countCharacters = (data: object) => {
  const count = characterCounts.get(data) ?? JSON.stringify(data).length
  characterCounts.set(data, count)
  return count
}

const truncatePages = (data: InfiniteData<unknown>) =>
  data.pages.length <= MAX_SNAPSHOT_PAGES
    ? data
    : {
        pages: data.pages.slice(0, MAX_SNAPSHOT_PAGES),
        pageParams: data.pageParams.slice(0, MAX_SNAPSHOT_PAGES),
      }

/** Keeps the last good data even if a refetch has failed since, and marks it for a refetch. */
const prepareQuery = ({ state, ...query }: SavedQuery): SavedQuery => ({
  ...query,
  state: {
    ...state,
    data: query.queryType ? truncatePages(state.data as InfiniteData<unknown>) : state.data,
    status: "success",
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
})

/** React Query resumes only paused mutations, and one that was in flight must be sent again. */
const prepareMutation = ({ state, ...mutation }: SavedMutation): SavedMutation => ({
  ...mutation,
  state: { ...state, isPaused: true, context: undefined, failureReason: null },
})

/** Keeps the account and the trackers, which must open offline, then the most recently updated. */
const selectWithinBudget = (queries: SavedQuery[]) => {
  const isAccount = (query: SavedQuery) => query.queryKey[0] === "getMe"
  const isTrackerList = (query: SavedQuery) => query.queryKey[0] === "listTrackers"
  const getUpdatedAt = (query: SavedQuery) => query.state.dataUpdatedAt
  let remainingCharacters = MAX_SNAPSHOT_CHARACTERS
  return orderBy(queries, [isAccount, isTrackerList, getUpdatedAt], ["desc"]).filter((query) => {
    const characterCount = countCharacters(query.state.data as object)
    if (characterCount > remainingCharacters) return false
    remainingCharacters -= characterCount
    return true
  })
}

/** What must survive a restart: the queries that `isPersisted` accepts, and the offline queue. */
export const createOfflineSnapshot = (
  queryClient: QueryClient,
  isPersisted: (query: Query) => boolean,
): DehydratedState => {
  const { queries, mutations } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => isPersisted(query) && query.state.data !== undefined,
    shouldDehydrateMutation: ({ meta, state }) =>
      Boolean(meta?.isQueuedOffline) && state.status === "pending",
  })
  return {
    queries: selectWithinBudget(queries.map(prepareQuery)),
    mutations: mutations.map(prepareMutation),
  }
}
