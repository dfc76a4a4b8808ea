import { hashKey } from "@tanstack/react-query"
import { useState } from "react"

/** Returns a key that changes once the results of a new `search` replace the placeholder data. */
export const useResultsKey = (search: unknown, isPlaceholderData: boolean) => {
  const searchKey = hashKey([search])
  const [resultsKey, setResultsKey] = useState(searchKey)
  if (!isPlaceholderData && resultsKey !== searchKey) setResultsKey(searchKey)
  return resultsKey
}
