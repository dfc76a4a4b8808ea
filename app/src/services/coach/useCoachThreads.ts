import { useDraft } from "#hooks/useDraft.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"

export const useCoachThreads = () =>
  useApiInfiniteQuery("listCoachThreads", { query: {} }, { isPersisted: true })

/** The thread that the Coach tab shows. It is kept across restarts, so the tab resumes there. */
export const useActiveCoachThread = () => {
  const [threadId, openThread, closeThread] = useDraft<string | null>("coach:thread", null)
  return { threadId, openThread, closeThread }
}
