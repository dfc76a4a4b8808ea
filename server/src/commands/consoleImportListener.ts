import { formatCounts, type ImportListener } from "#features/sources/importPostings.ts"

const PROGRESS_INTERVAL_MILLISECONDS = 2000

/** Prints each skipped record, and on standard error the running counts of a long import. */
export const createConsoleImportListener = (): ImportListener => {
  let lastProgressTime = performance.now()
  return {
    onSkip({ position, posting, reason }) {
      const title = posting?.title ? ` (${posting.title.slice(0, 80)})` : ""
      console.log(`Skipped ${position}${title}: ${reason}`)
    },
    onProgress(counts) {
      if (performance.now() - lastProgressTime < PROGRESS_INTERVAL_MILLISECONDS) return
      lastProgressTime = performance.now()
      console.error(`So far: ${formatCounts(counts)}`)
    },
  }
}
