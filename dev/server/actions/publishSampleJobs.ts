import { addSource, findSource, updateSource } from "@sekka/server/features/sources/jobSources.ts"
import { pollSource } from "@sekka/server/features/sources/pollSource.ts"
import { requireFound } from "@sekka/server/platform/http/apiErrors.ts"
import { FRESH_HOST, getBatchCount, toFreshFeedUrl } from "../sampleSites/freshPostings.ts"
import type { DevAction } from "./devAction.ts"

export const publishSampleJobs: DevAction = {
  id: "publish-jobs",
  label: "Publish new sample jobs",
  async run(context) {
    await addSource(context, { name: FRESH_HOST, url: toFreshFeedUrl(0) })
    const source = requireFound(await findSource(context, FRESH_HOST))
    const url = toFreshFeedUrl(getBatchCount(new URL(source.url)) + 1)
    await updateSource(context, source.id, { url })
    const { result } = await pollSource(context, { ...source, url })
    return `Published accounting and design jobs on ${FRESH_HOST}: ${result}.`
  },
}
