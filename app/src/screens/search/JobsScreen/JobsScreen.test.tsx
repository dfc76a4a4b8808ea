import { createJobQuery } from "@sekka/contract"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import { setOnline } from "../../../../../test/app/testDevice.ts"
import JobsScreen from "./JobsScreen.tsx"

const mockRenderCard = jest.fn()

jest.mock("#components/JobCard/JobCard.tsx", () => {
  const { Text } = require("react-native")
  return ({ job }) => {
    mockRenderCard()
    return <Text>{job.title}</Text>
  }
})

const GIZA_CHIP = { id: "cities:giza", label: { en: "Giza", ar: "الجيزة" } }

const createResults = (titles, fields = {}) => ({
  items: titles.map((title) => ({ id: title, title, reason: null })),
  next_cursor: null,
  count: titles.length,
  is_count_capped: false,
  chips: [],
  query: createJobQuery(),
  ...fields,
})

/** The tab opens on one job, and any search after that gets `searchResults`. */
const renderJobs = async (searchResults = createResults(["Accountant"])) => {
  const rendered = await renderScreen(JobsScreen, {
    handlers: {
      searchJobs: ({ query }) =>
        Object.values(query).some(Boolean) ? searchResults : createResults(["Driver"]),
      listSavedSearches: { items: [], next_cursor: null },
      getOwnProfile: { rate_egp: null },
    },
  })
  await screen.findByText("Driver")
  return rendered
}

const typeSearch = (text) =>
  fireEvent.changeText(screen.getByLabelText("Job, skill or place"), text)
const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }))

test("searches once, after typing pauses", async () => {
  const { api } = await renderJobs()

  typeSearch("acc")
  typeSearch("accountant")
  await screen.findByText("1 job")

  expect(api.getCalls("searchJobs").map(({ query }) => query.q)).toEqual([undefined, "accountant"])
})

test("typing does not render the list again", async () => {
  await renderJobs()
  mockRenderCard.mockClear()

  typeSearch("a")

  expect(mockRenderCard).not.toHaveBeenCalled()
})

test("removing a typed chip searches without it", async () => {
  const { api } = await renderJobs(createResults(["Accountant"], { chips: [GIZA_CHIP] }))
  typeSearch("accountant in Giza")

  await pressButton("Remove Giza")

  await waitFor(() =>
    expect(api.getCalls("searchJobs").at(-1).query.without).toEqual([GIZA_CHIP.id]),
  )
})

test("the empty state leads back to all jobs", async () => {
  await renderJobs(createResults([]))
  await pressButton("Remote")
  await screen.findByText("No jobs match — widen your filters")

  await pressButton("Show all jobs")

  expect(await screen.findByText("Driver")).toBeOnTheScreen()
})

test("Fits your rate sends someone without a rate to set one", async () => {
  const { onNavigate } = await renderJobs(createResults([]))

  await pressButton("Fits your rate")
  await pressButton("Set my rate")

  expect(onNavigate).toHaveBeenCalledWith("ProfileEditor", undefined)
})

test("a new search made offline does not show the previous jobs as its answer", async () => {
  await renderJobs()
  await setOnline(false)

  await pressButton("Remote")

  expect(await screen.findByText("You're offline")).toBeOnTheScreen()
  expect(screen.queryByText("Driver")).toBeNull()
})
