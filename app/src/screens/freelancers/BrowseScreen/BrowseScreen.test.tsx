import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createFreelancer } from "../../../../../test/app/freelancerRecords.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import BrowseScreen from "./BrowseScreen.tsx"

const PAGE = {
  items: [createFreelancer()],
  next_cursor: null,
  count: 1,
  recognized: [],
  alternatives: null,
}

const renderBrowse = (browseFreelancers) =>
  renderScreen(BrowseScreen, { handlers: { browseFreelancers, getFreelancer: createFreelancer() } })

test("a count past the limit reads 1,000+", async () => {
  await renderBrowse({ ...PAGE, count: 1001 })
  expect(await screen.findByText("1,000+ freelancers")).toBeOnTheScreen()
})

test("an empty governorate leads to the people nearby", async () => {
  const emptyPage = {
    ...PAGE,
    items: [],
    count: 0,
    alternatives: { city: "beheira", nearby: 1, remote: 0 },
  }
  await renderBrowse(({ query }) => (query.area === "nearby" ? PAGE : emptyPage))

  fireEvent.press(await screen.findByRole("button", { name: "Show nearby (1)" }))

  expect(await screen.findByText("Mona Adel")).toBeOnTheScreen()
})

test("a price range typed backwards is searched in order", async () => {
  const { api } = await renderBrowse(PAGE)
  fireEvent.press(screen.getByRole("button", { name: "Filters" }))
  fireEvent.changeText(await screen.findByLabelText("Price from"), "2,000")
  fireEvent.changeText(screen.getByLabelText("Price up to"), "٥٠٠")

  fireEvent.press(screen.getByRole("button", { name: "Show results" }))

  await waitFor(() =>
    expect(api.getCalls("browseFreelancers").at(-1).query).toMatchObject({
      min_price: 500,
      max_price: 2000,
    }),
  )
})
