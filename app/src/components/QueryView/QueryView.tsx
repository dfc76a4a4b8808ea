import type { FetchStatus } from "@tanstack/react-query"
import type { ReactNode } from "react"
import ErrorState from "#components/ErrorState/ErrorState.tsx"
import ListSkeleton from "#components/Skeleton/ListSkeleton.tsx"

/** The part of a React Query result that decides what to show. */
export interface QueryState<Data> {
  data: Data | undefined
  error: Error | null
  fetchStatus: FetchStatus
  refetch: () => Promise<unknown>
}

interface QueryViewProps<Data> {
  query: QueryState<Data>
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

/** Shows data whenever there is some, even if stale; otherwise offline, error or the skeleton. */
const QueryView = <Data,>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>) => {
  if (query.data !== undefined) return children(query.data)

  const isOffline = query.fetchStatus === "paused"
  if (!isOffline && !query.error) return skeleton
  return (
    <ErrorState
      error={query.error}
      isOffline={isOffline}
      isRetrying={query.fetchStatus === "fetching"}
      onRetry={query.refetch}
    />
  )
}

export default QueryView
