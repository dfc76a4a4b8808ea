import { act, waitFor } from "@testing-library/react-native"
import { useBlockUser } from "#services/blocks/useBlocks.ts"
import { useProfileMutation } from "#services/freelancers/useOwnProfile.ts"
import { useJobResults } from "#services/search/useJobResults.ts"
import { createOwnProfile } from "../../../../test/app/freelancerRecords.ts"
import { renderScreen } from "../../../../test/app/renderScreen.tsx"

const HANDLERS = {
  searchJobs: { items: [], next_cursor: null },
  saveProfile: createOwnProfile(),
  blockUser: {},
}

test.each([
  ["saving the profile", () => useProfileMutation("saveProfile")],
  ["blocking someone", useBlockUser],
])("%s makes the job list stale", async (_change, useChange) => {
  const onRender = jest.fn()
  const Probe = () => {
    onRender({ results: useJobResults({}), change: useChange() })
    return null
  }
  const getState = () => onRender.mock.lastCall[0]
  await renderScreen(Probe, { handlers: HANDLERS })
  await waitFor(() => expect(getState().results.isStale).toBe(false))

  await act(() => getState().change.mutateAsync({ body: {} }))

  await waitFor(() => expect(getState().results.isStale).toBe(true))
})
