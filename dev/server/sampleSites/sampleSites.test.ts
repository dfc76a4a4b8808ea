import { expect, test } from "vitest"
import { setUpTestServer } from "../../../test/server/testServer.ts"
import { resolveSamplePageUrl } from "../../preview/resolveSamplePageUrl.ts"
import { publishSampleJobs } from "../actions/publishSampleJobs.ts"
import { loadSamplePostings } from "./samplePostings.ts"

const server = setUpTestServer()

test("publishing adds new jobs every time, even when an employer comes round again", async () => {
  for (let pressCount = 0; pressCount < 5; pressCount++) {
    expect(await publishSampleJobs.run(server.context, server.clock)).toContain("4 added")
  }
})

test("a sample's original page says that it is a sample", async () => {
  const [{ url }] = await loadSamplePostings()
  const response = await fetch(resolveSamplePageUrl(url, server.origin))
  expect(await response.text()).toContain("This is a sample page")
})
