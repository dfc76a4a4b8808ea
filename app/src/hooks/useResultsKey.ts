import { hashKey } from "@tanstack/react-query"
import { useState } from "react"

/**
 * Returns a list key that changes when the results of a new `search` arrive, and not while the
 * previous results stand in for them. Each search then starts at the top of its own list.
 */
export const useResultsKey = (search: unknown, isPlaceholderData: boolean) => {
  const searchKey = hashKey([search])
  const [resultsKey, setResultsKey] = useState(searchKey)
  if (!isPlaceholderData && resultsKey !== searchKey) setResultsKey(searchKey)
  return resultsKey
}
