import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createPost } from "../../../../../test/app/hiringRecords.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import { setOnline } from "../../../../../test/app/testDevice.ts"
import DigestScreen from "./DigestScreen.tsx"

const TRAIT = { id: "occupation:brand-designer", label: "Brand designer" }

const renderDigest = async (jobFields = {}, mutedTraits = []) => {
  const job = createPost({
    reason: "Matches 3 of your skills",
    hidden: false,
    traits: [TRAIT],
    ...jobFields,
  })
  const device = await renderScreen(DigestScreen, {
    params: { digestId: "digest-1" },
    handlers: {
      getDigest: {
        id: "digest-1",
        sent_on: "2027-01-07",
        reason: "Because you follow Design",
        jobs: [job],
      },
      listMutedJobTraits: { items: mutedTraits, next_cursor: null },
      listTrackers: { items: [], next_cursor: null },
      hideJob: {},
      unhideJob: {},
      unmuteJobTrait: {},
    },
  })
  await screen.findByText("1 new job for you")
  return device
}

it("says why a job matches and that it fits the rate", async () => {
  await renderDigest({ fits_rate: true })

  expect(screen.getByTestId("job-card")).toHaveTextContent(
    /Fits your rate.*Matches 3 of your skills/,
  )
})

it("hides a job offline, and tells the server on reconnecting", async () => {
  const { api } = await renderDigest()
  await setOnline(false)

  fireEvent.press(screen.getByRole("button", { name: /Not for me/ }))
  await screen.findByText("You'll see fewer like this")
  await setOnline(true)

  await waitFor(() => expect(api.getCalls("hideJob")).toHaveLength(1))
})

it("unmutes a job's traits when its hiding is undone", async () => {
  const { api } = await renderDigest({ hidden: true }, [TRAIT])
  await screen.findByRole("checkbox", { name: TRAIT.label, checked: true })

  fireEvent.press(screen.getByText("Undo"))

  await waitFor(() => expect(api.getCalls("unmuteJobTrait")).toHaveLength(1))
})
